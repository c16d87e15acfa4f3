import { codeSchema, emailSchema } from './auth';

describe('an address', () => {
  it.each([' Mika@Example.JP ', 'ｍｉｋａ＠ｅｘａｍｐｌｅ．ｊｐ', '\u3000mika@example.jp\n'])(
    'reads %j as the plain spelling',
    typed => expect(emailSchema.parse(typed)).toBe('mika@example.jp'),
  );

  it.each([
    '',
    'mika',
    'mika@example',
    'a@example.jp, b@example.jp',
    'a@example.jp\r\nBcc: b@example.jp',
    `${'a'.repeat(250)}@example.jp`,
  ])('refuses %j', typed => expect(emailSchema.safeParse(typed).success).toBe(false));
});

describe('a code', () => {
  it.each(['012345', ' 012 345 ', '０１２３４５'])('reads %j', typed =>
    expect(codeSchema.parse(typed)).toBe('012345'),
  );

  it.each(['12345', '1234567', 'abcdef', 123456])('refuses %j', typed =>
    expect(codeSchema.safeParse(typed).success).toBe(false),
  );
});
