import { errorSchema, LIMITS, PATHS } from '@hanken/contract';
import { Controller, Get, Module } from '@nestjs/common';
import { AppModule } from '../src/app.module';
import { SweepService } from '../src/sweep/sweep.service';
import { outcome } from './support/client';
import { useStage } from './support/stage';

const stage = useStage();

it('declares who may call each route, in its OpenAPI document', async () => {
  const { paths } = (await stage.api.http.get('/openapi.json').expect(200)).body;
  const rules = Object.keys(paths).flatMap(path =>
    Object.keys(paths[path]).map(method => [`${method} ${path}`, paths[path][method]['x-access']]),
  );
  expect(Object.fromEntries(rules)).toStrictEqual({
    'get /health': 'public',
    'get /health/ready': 'public',
    'get /openapi.json': 'public',
    'get /catalog': 'public',
    'post /auth/register': 'public',
    'post /auth/login': 'public',
    'post /auth/logout': 'optional',
    'delete /account': 'account',
    'get /account/delete': 'public',
    'post /account/delete': 'public',
    'post /photos': 'account',
    'get /photos/daily': 'public',
    'post /photos/withdrawals': 'public',
    'post /photos/takedowns': 'public',
    'get /photos/p/{name}/image': 'public',
    'get /photos/p/{name}/thumbnail': 'public',
    'post /photos/p/{name}/reports': 'optional',
  });
});

it('serves no one from a route that declares no rule', async () => {
  @Controller('forgotten')
  class ForgottenController {
    @Get()
    answer() {
      return 'private';
    }
  }
  @Module({ imports: [AppModule], controllers: [ForgottenController] })
  class ForgetfulModule {}

  const api = await stage.addServer({}, ForgetfulModule);
  const user = await api.signIn();
  await api.http
    .get('/forgotten')
    .set(user.headers)
    .expect(500, { code: 'internal_error', message: 'The server failed.' });
});

it.each([
  ['invalid_request', '{"email":'],
  ['invalid_request', '[]'],
  ['invalid_request', undefined],
  ['invalid_email', '{"email":{"not":""}}'],
  ['body_too_large', JSON.stringify({ email: 'a'.repeat(LIMITS.bodyBytes) })],
])('answers a bad body with %s (case %#)', async (code, body) => {
  const request = stage.api.http.post(PATHS.login);
  const response = await (body ? request.type('json').send(body) : request);
  expect(errorSchema.parse(response.body).code).toBe(code);
});

it('answers an unknown or malformed path in the same shape', async () => {
  expect(outcome(await stage.api.http.get('/users'))).toBe('not_found');
  expect(outcome(await stage.api.image('p/%E0%A4'))).toBe('invalid_request');
});

it('lets no other origin read its answers', async () => {
  const { headers } = await stage.api.http.get(PATHS.catalog).set('Origin', 'https://example.com');
  expect(headers).not.toHaveProperty('access-control-allow-origin');
});

it('sweeps expired rows and keeps the rest', async () => {
  const tables = [stage.prisma.session, stage.prisma.mailedCode, stage.prisma.quota];
  const expired = { expiresAt: new Date(0) };
  await stage.api.signIn();
  await Promise.all(tables.map(table => table.updateMany({ data: expired })));
  const user = await stage.api.signIn();
  const { email, code } = await stage.api.askForCode();

  await stage.api.app.get(SweepService).sweep();

  expect(await Promise.all(tables.map(table => table.count({ where: expired })))).toEqual([
    0, 0, 0,
  ]);
  await stage.api.logout(user).expect(204);
  await stage.api.login(email, code).expect(200);
});
