import axios from 'axios';
import { orderBy } from 'es-toolkit';
import { useEffect, useState, type ReactElement } from 'react';

const POLL_MS = 2000;
const SHOWN = 3;

interface Mail {
  to: string;
  subject: string;
  text: string;
  receivedAt: string;
}

export default function InboxSection(): ReactElement {
  const [mails, setMails] = useState<Mail[]>([]);
  const [isDown, setDown] = useState(false);

  useEffect(() => {
    if (isDown) {
      return;
    }
    function refresh(): void {
      axios.get<Mail[]>('/inbox').then(
        ({ data }) => setMails(orderBy(data, ['receivedAt'], ['desc']).slice(0, SHOWN)),
        () => setDown(true),
      );
    }
    refresh();
    const timer = setInterval(refresh, POLL_MS);
    return () => clearInterval(timer);
  }, [isDown]);

  return (
    <section aria-label="Mail inbox" aria-live="polite">
      <h2>Mail inbox</h2>
      {isDown && (
        <p className="caption">
          The backend is not running.
          <button onClick={() => setDown(false)}>Try again</button>
        </p>
      )}
      {!isDown && mails.length === 0 && <p>Sign in with any address. Its code arrives here.</p>}
      {mails.map((mail, index) => (
        <details key={`${mail.receivedAt} ${mail.to}`} open={index === 0}>
          <summary>
            {mail.subject}
            <small>
              {mail.to} · {new Date(mail.receivedAt).toLocaleTimeString()}
            </small>
          </summary>
          <p>{mail.text}</p>
        </details>
      ))}
    </section>
  );
}
