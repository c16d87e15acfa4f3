import { randomUUID } from 'node:crypto';
import type { Agent } from 'node:http';
import { dailyPhotosSchema, PATHS, sessionSchema } from '@hanken/contract';
import supertest from 'supertest';
import type { CaughtMail } from '../../../dev/backend/mailCatcher';
import { canvas } from './fixtures';

export interface User {
  email: string;
  tag: string;
  headers: { Authorization: string };
}

export const newEmail = () => `${randomUUID()}@example.jp`;

/** The error's code, or else the status. */
export const outcome = ({ body, status }: supertest.Response) => body.code ?? status;

/** The API as a phone calls it. */
export class Client {
  readonly http;

  constructor(
    readonly url: string,
    private readonly inbox: CaughtMail[],
    agent: Agent | false = false,
  ) {
    this.http = supertest.agent(url).use(request => request.agent(agent));
  }

  mailTo(email: string) {
    return this.inbox.find(({ to }) => to === email)!;
  }

  codeOf(email: string) {
    return /\d{6}/.exec(this.mailTo(email).text)![0];
  }

  register(email: string) {
    return this.http.post(PATHS.register).send({ email });
  }

  login(email: string, code?: string) {
    return this.http.post(PATHS.login).send({ email, code });
  }

  async askForCode(email = newEmail()) {
    await this.register(email).expect(200);
    const code = this.codeOf(email);
    return { email, code, wrong: code === '000000' ? '000001' : '000000' };
  }

  async signIn(address?: string): Promise<User> {
    const { email, code } = await this.askForCode(address);
    const { accessToken, tag } = sessionSchema.parse((await this.login(email, code)).body);
    return { email, tag, headers: { Authorization: `Bearer ${accessToken}` } };
  }

  logout(user: User) {
    return this.http.post(PATHS.logout).set(user.headers);
  }

  async upload(user: User, fields: Record<string, string> = {}, file?: Buffer) {
    const photo = file ?? (await canvas(64, 48).jpeg().toBuffer());
    return this.http
      .post(PATHS.photos)
      .set(user.headers)
      .field({ parkId: 'seaside', takenOn: '2025-05-01', ...fields })
      .attach('photo', photo, 'photo.jpg');
  }

  async share(user: User, fields: Record<string, string> = {}, file?: Buffer) {
    const id = randomUUID();
    const response = await this.upload(user, { id, ...fields }, file);
    expect(outcome(response)).toBe(201);
    return { id, key: response.body.key as string };
  }

  withdraw(...ids: string[]) {
    return this.http.post(PATHS.withdrawals).send({ ids });
  }

  report(key: string, user?: User) {
    return this.http
      .post(PATHS.reports(key))
      .set(user?.headers ?? {})
      .send({ reason: 'spam' });
  }

  image(key: string) {
    return this.http.get(PATHS.image(key));
  }

  async daily() {
    return dailyPhotosSchema.parse((await this.http.get(PATHS.dailyPhotos)).body);
  }

  async dailyKeys() {
    return (await this.daily()).map(({ key }) => key);
  }
}
