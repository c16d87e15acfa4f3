import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { parseSettings, PROJECT_ROOT, settingsSchema } from './settings';

const example = parseEnv(readFileSync(path.join(PROJECT_ROOT, '.env.example'), 'utf8'));
const required = {
  DATABASE_URL: 'postgresql://localhost/hanken',
  JWT_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'Hanken <hello@example.com>',
};

it('lists every setting in .env.example', () => {
  expect(Object.keys(example)).toEqual(expect.arrayContaining(Object.keys(settingsSchema.shape)));
});

it('has no default for a secret, and reports all that is missing together', () => {
  const faults = Object.keys(required).map(name => `  ${name}: is not set`);
  expect(() => parseSettings(settingsSchema, example)).toThrow(faults.join('\n'));
});

it('finds a relative media folder from the root, whatever the working folder', () => {
  const { MEDIA_DIR } = parseSettings(settingsSchema, { ...required, MEDIA_DIR: 'media' });
  expect(MEDIA_DIR).toBe(path.join(PROJECT_ROOT, 'media'));
});

it('never repeats a value that it refuses', () => {
  const settings = { ...required, DATABASE_URL: 'mysql://root:hunter2@localhost' };
  expect(() => parseSettings(settingsSchema, settings)).toThrow(/^(?![^]*hunter2)[^]*DATABASE_URL/);
});

it.each(['12/34', '12#34', '12?34'])(
  'refuses the mail password %s, which would end the host',
  password => {
    const settings = { ...required, SMTP_URL: `smtps://hanken:${password}@mail.example` };
    expect(() => parseSettings(settingsSchema, settings)).toThrow('percent-encoded');
  },
);
