import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { createTransport, type Transporter } from 'nodemailer';
import { ApiError, unavailable } from '../common/api-error';
import type { Settings } from '../settings/settings';

const SILENCE_MS = 5000;
/** SMTP's enhanced codes for a mailbox or domain that doesn't exist, as against our own faults. */
const NO_SUCH_RECIPIENT = /^5\d\d[ -]5\.1\.([1236]|10) /;

export interface Letter {
  subject: string;
  text: string;
}

@Injectable()
export class MailService implements OnApplicationShutdown {
  private readonly transport: Transporter;

  constructor(config: ConfigService<Settings, true>) {
    const url = config.get('SMTP_URL', { infer: true });
    this.transport = createTransport(
      {
        url,
        // Otherwise a server that offers no STARTTLS would be sent the password in the clear.
        requireTLS: url.includes('@') && !url.includes('requireTLS=false'),
        dnsTimeout: SILENCE_MS,
        connectionTimeout: SILENCE_MS,
        greetingTimeout: SILENCE_MS,
        socketTimeout: SILENCE_MS,
      },
      { from: config.get('MAIL_FROM', { infer: true }) },
    );
  }

  async send(to: string, letter: Letter): Promise<void> {
    try {
      await this.transport.sendMail({
        to,
        ...letter,
        headers: { 'Auto-Submitted': 'auto-generated' },
      });
    } catch (cause) {
      throw NO_SUCH_RECIPIENT.test((cause as { response?: string }).response ?? '')
        ? new ApiError('invalid_email', 'The mail server refused this address.', { cause })
        : unavailable('mail', cause);
    }
  }

  onApplicationShutdown(): void {
    this.transport.close();
  }
}
