import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { generate } from 'selfsigned';
import { startMailCatcher } from '../../dev/backend/mailCatcher';
import { newEmail, outcome } from './support/client';
import { FROM_SOURCE, serve } from './support/serve';
import { useStage } from './support/stage';

const stage = useStage({ published: false });

const PASSWORD = 'p@ss/word:#1';
/** A key and its certificate. */
let pem: string;

beforeAll(async () => {
  const extensions = [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }];
  const made = await generate([{ name: 'commonName', value: 'mail' }], {
    algorithm: 'sha256',
    extensions,
  });
  pem = `${made.private}\n${made.cert}`;
});

/** A mail server that takes mail only after a login, and notes whether each came encrypted. */
async function startRelay(scheme: string, { startTls = true, password = PASSWORD } = {}) {
  const logins: { secure: boolean }[] = [];
  const relay = await startMailCatcher(undefined, {
    secure: scheme === 'smtps',
    key: pem,
    cert: pem,
    disabledCommands: startTls ? [] : ['STARTTLS'],
    allowInsecureAuth: true,
    onAuth(login, { secure }, done) {
      logins.push({ secure });
      done(login.password === PASSWORD ? null : new Error('Wrong'), { user: login.username });
    },
  });
  stage.closers.push(relay.stop);
  const login = `${scheme}://hanken:${encodeURIComponent(password)}@`;
  return { SMTP_URL: relay.smtpUrl.replace('smtp://', login), logins, inbox: relay.inbox };
}

/** Node reads its extra authorities only as a process starts. */
async function serveTrusting(SMTP_URL: string) {
  const NODE_EXTRA_CA_CERTS = path.join(stage.settings.MEDIA_DIR, 'authority.pem');
  await writeFile(NODE_EXTRA_CA_CERTS, pem);
  return (await serve(stage, FROM_SOURCE, { SMTP_URL, NODE_EXTRA_CA_CERTS })).api;
}

describe.each(['smtps', 'smtp'])('%s:// with a password', scheme => {
  it('logs in and mails the code over TLS', async () => {
    const { SMTP_URL, logins, inbox } = await startRelay(scheme);
    const [api, email] = [await serveTrusting(SMTP_URL), newEmail()];
    await api.register(email).expect(200);
    expect(logins).toEqual([{ secure: true }]);
    await api.login(email, /\d{6}/.exec(inbox[0].text)[0]).expect(200);
  });

  it('tells a server with an untrusted certificate nothing', async () => {
    const { SMTP_URL, logins, inbox } = await startRelay(scheme);
    const api = await stage.addServer({ SMTP_URL });
    expect(outcome(await api.register(newEmail()))).toBe('mail_unavailable');
    expect([logins, inbox]).toEqual([[], []]);
  });
});

it.each([
  ['', 'mail_unavailable', []],
  ['?requireTLS=true', 'mail_unavailable', []],
  ['?requireTLS=false', 200, [{ secure: false }]],
])('sends its password unencrypted only when told to (%s)', async (query, answer, expected) => {
  const { SMTP_URL, logins } = await startRelay('smtp', { startTls: false });
  const api = await stage.addServer({ SMTP_URL: SMTP_URL + query });
  expect([outcome(await api.register(newEmail())), logins]).toEqual([answer, expected]);
});

it("doesn't blame the user's address for a wrong password", async () => {
  const { SMTP_URL, logins } = await startRelay('smtp', { startTls: false, password: 'stale' });
  const api = await stage.addServer({ SMTP_URL: `${SMTP_URL}?requireTLS=false` });
  expect(outcome(await api.register(newEmail()))).toBe('mail_unavailable');
  expect(logins).toHaveLength(1);
});
