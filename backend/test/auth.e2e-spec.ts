import { errorSchema, LIMITS, PATHS } from '@hanken/contract';
import { JwtService } from '@nestjs/jwt';
import { newEmail, outcome } from './support/client';
import { useStage } from './support/stage';

const stage = useStage();
const expire = { data: { expiresAt: new Date(0) } };

describe('asking for a code', () => {
  it('answers known and unknown addresses alike, on both routes', async () => {
    const known = (await stage.api.signIn()).email;
    for (const email of [known, newEmail()]) {
      await stage.api.register(email).expect(200, { expiresInSeconds: 600 });
      await stage.api.login(email).expect(200, { expiresInSeconds: 600 });
      await stage.api.login(email, stage.api.codeOf(email)).expect(200, /accessToken/);
    }
  });

  it('keeps neither the address nor the code until the code is used', async () => {
    const { email, code } = await stage.api.askForCode();
    const { account, mailedCode, quota } = stage.prisma;
    const rows = await Promise.all([account.findMany(), mailedCode.findMany(), quota.findMany()]);
    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${email}|${code}`));
  });

  it.each([
    ['ja-JP,ja;q=0.9,en;q=0.8', 'サインイン'],
    ['en-GB,ja;q=0.5', 'sign-in'],
    ['fr', 'sign-in'],
  ])('writes in the language of %s', async (header, word) => {
    const email = newEmail();
    await stage.api.register(email).set('Accept-Language', header);
    expect(stage.api.mailTo(email).subject).toContain(word);
  });

  it.each(['mika', 'a@example.jp\r\nBcc: b@example.jp', 'mika@nowhere.invalid'])(
    'refuses the address %j',
    async email => expect(outcome(await stage.api.register(email))).toBe('invalid_email'),
  );

  it('limits an address, says for how long, and keeps its last code working', async () => {
    const email = newEmail();
    for (let sent = 0; sent < LIMITS.codesPerAddressPerHour; sent++) {
      await stage.api.register(email).expect(200);
    }
    const { body, headers } = await stage.api.login(email.toUpperCase()).expect(429);
    const { code, retryAfterSeconds } = errorSchema.parse(body);
    expect(code).toBe('too_many_codes');
    expect(retryAfterSeconds).toBeLessThanOrEqual(3600);
    expect(headers['retry-after']).toBe(String(retryAfterSeconds));
    await stage.api.login(email, stage.api.codeOf(email)).expect(200);

    await stage.prisma.quota.updateMany(expire);
    await stage.api.register(email).expect(200);
  });

  it.each([
    ['0', [200, 429, 429]],
    ['1', [200, 429, 200]],
  ])('limits a client, believing %s proxies about who that is', async (proxies, statuses) => {
    await stage.prisma.quota.deleteMany();
    const api = await stage.addServer({ CLIENT_LIMIT_SCALE: '0.001', TRUSTED_PROXIES: proxies });
    const senders = ['192.0.2.1', '192.0.2.9, 192.0.2.1', '192.0.2.2'];
    for (const [index, sender] of senders.entries()) {
      await api.register(newEmail()).set('X-Forwarded-For', sender).expect(statuses[index]);
    }
  });
});

describe('a code', () => {
  it('opens the same account however the address is typed', async () => {
    const { tag } = await stage.api.signIn('mika@example.jp');
    await stage.api.register(' Mika@Example.JP ');
    const code = stage.api.codeOf('mika@example.jp');
    expect((await stage.api.login('ＭＩＫＡ@example.jp', code)).body.tag).toBe(tag);
  });

  it('works once', async () => {
    const { email, code } = await stage.api.askForCode();
    await stage.api.login(email, code).expect(200);
    expect(outcome(await stage.api.login(email, code))).toBe('expired_code');
  });

  it('works for its own address alone', async () => {
    const { code } = await stage.api.askForCode();
    expect(outcome(await stage.api.login(newEmail(), code))).toBe('expired_code');
  });

  it.each([
    [4, 200],
    [5, 'expired_code'],
  ])('after %i wrong tries gives %s', async (tries, expected) => {
    const { email, code, wrong } = await stage.api.askForCode();
    for (let tried = 0; tried < tries; tried++) {
      expect(outcome(await stage.api.login(email, wrong))).toBe('wrong_code');
    }
    expect(outcome(await stage.api.login(email, code))).toBe(expected);
  });

  it('lasts ten minutes', async () => {
    await stage.prisma.mailedCode.deleteMany();
    const before = Date.now();
    const { email, code } = await stage.api.askForCode();
    const start = (await stage.prisma.mailedCode.findFirstOrThrow()).expiresAt.getTime() - 600_000;
    expect(start >= before && start <= Date.now()).toBe(true);

    await stage.prisma.mailedCode.updateMany(expire);
    expect(outcome(await stage.api.login(email, code))).toBe('expired_code');
  });
});

describe('a token', () => {
  it("is revoked by logging out, while another phone's stays", async () => {
    const phone = await stage.api.signIn();
    const tablet = await stage.api.signIn(phone.email);
    await stage.api.logout(phone).expect(204);
    expect(outcome(await stage.api.upload(phone))).toBe('unauthorized');
    expect(outcome(await stage.api.upload(tablet))).toBe(201);
  });

  it('expires', async () => {
    const user = await stage.api.signIn();
    await stage.prisma.session.updateMany(expire);
    await stage.api.logout(user).expect(401);
  });

  it('is refused unless this server signed it', async () => {
    const user = await stage.api.signIn();
    const jwt = new JwtService({ secret: 'another secret' });
    const { sid } = jwt.decode(user.headers.Authorization.split(' ')[1]);
    for (const token of [jwt.sign({ sid }), jwt.sign({ sid }, { algorithm: 'none' }), 'x']) {
      const headers = { Authorization: `Bearer ${token}` };
      await stage.api
        .logout({ ...user, headers })
        .expect(401)
        .expect('WWW-Authenticate', 'Bearer');
    }
    await stage.api.http.post(PATHS.logout).expect(401);
  });
});
