import { randomUUID } from 'node:crypto';
import { Agent } from 'node:http';
import { LIMITS, PATHS } from '@hanken/contract';
import { sample } from 'es-toolkit';
import type { Response } from 'supertest';
import type { CaughtMail } from '../../../dev/backend/mailCatcher';
import { Client, newEmail, outcome, type User } from './client';

interface Picture {
  width: number;
  jpeg: Buffer;
}

/** Of one that is `sending` or `withdrawing`, the server has promised nothing. */
interface Upload extends Picture {
  id: string;
  key?: string;
  state: 'sending' | 'stored' | 'withdrawing' | 'withdrawn';
}

/** Someone on one kept-alive connection, who remembers what the server has acknowledged. */
export class Visitor {
  readonly uploads: Upload[] = [];
  readonly signedOut: User[] = [];
  user?: User;
  readonly sockets = new Set();
  readonly agent = new Agent({ keepAlive: true, maxSockets: 1 });
  private readonly api: Client;

  constructor(
    url: string,
    inbox: CaughtMail[],
    private readonly pictures: Picture[],
  ) {
    this.api = new Client(url, inbox, this.agent);
    this.agent.on('free', socket => this.sockets.add(socket));
  }

  /** Does one thing at random. Gives false if the database was out, and throws on a wrong answer. */
  act(): Promise<boolean> {
    const { browse, upload, withdraw, report, signIn, signOut } = this;
    const often = [browse, browse, browse, this.user ? upload : signIn];
    return sample([...often, ...often, ...often, ...often, withdraw, report, signOut])();
  }

  private inState(...states: Upload['state'][]) {
    return this.uploads.find(({ state }) => states.includes(state));
  }

  private browse = async () => {
    const key = this.inState('stored')?.key;
    const images = key ? [PATHS.image(key), PATHS.thumbnail(key)] : [];
    const path = sample([PATHS.catalog, PATHS.dailyPhotos, '/health/ready', ...images]);
    return isDone(await this.api.http.get(path), 200);
  };

  signIn = async () => {
    const email = newEmail();
    if (!isDone(await this.api.register(email), 200)) {
      return false;
    }
    const response = await this.api.login(email, this.api.codeOf(email));
    const { tag, accessToken } = response.body;
    return isDone(response, 200, () => {
      this.user = { email, tag, headers: { Authorization: `Bearer ${accessToken}` } };
    });
  };

  private signOut = async () => {
    const { user } = this;
    if (!user || this.inState('sending')) {
      return this.browse();
    }
    this.user = undefined;
    return isDone(await this.api.logout(user), 204, () => this.signedOut.push(user));
  };

  /** As the app does, it sends an unanswered photo again under the same id. */
  private upload = async () => {
    if (!this.inState('sending') && this.uploads.length < LIMITS.photosPerAccountPerDay) {
      this.uploads.push({ ...sample(this.pictures), id: randomUUID(), state: 'sending' });
    }
    const upload = this.inState('sending');
    if (!upload) {
      return this.browse();
    }
    const response = await this.api.upload(this.user!, { id: upload.id }, upload.jpeg);
    return isDone(response, 201, () => Object.assign(upload, response.body, { state: 'stored' }));
  };

  private withdraw = async () => {
    const upload = this.inState('withdrawing', 'sending') ?? this.inState('stored');
    if (!upload) {
      return this.browse();
    }
    upload.state = 'withdrawing';
    return isDone(await this.api.withdraw(upload.id), 204, () => (upload.state = 'withdrawn'));
  };

  private report = async () => {
    const key = this.inState('stored')?.key;
    return key ? isDone(await this.api.report(key), 204) : this.browse();
  };
}

function isDone(response: Response, status: number, onDone?: () => unknown) {
  if (outcome(response) === 'database_unavailable') {
    return false;
  }
  if (response.status !== status) {
    throw new Error(`${response.request.url} answered ${outcome(response)}.`);
  }
  onDone?.();
  return true;
}
