import { expect, test } from 'vitest';
import { codeSchema, emailSchema, invitationSchema } from '../src';

test('an e-mail address ignores case and surrounding spaces', () => {
  expect(emailSchema.parse(' Foreman@Example.COM\u00a0')).toBe('foreman@example.com');
});

test.each([
  'Di Lee <di@example.com>',
  '"Lee, Di" <DI@example.com>;',
  'mailto:di@example.com',
  'di@example.com<mailto:di@example.com>',
  'di@example.com;',
  '\u200Bdi@example.com\u200B',
  '\u202A\u200Edi@example.com\u200F\u202C',
])('%j is the address di@example.com', (typed) => {
  expect(emailSchema.parse(typed)).toBe('di@example.com');
});

test('an international domain equals its xn-- form, however its letters are composed', () => {
  const forms = [
    'kuski@mäkelä.example',
    'kuski@MÄKELÄ.example'.normalize('NFD'),
    'kuski@xn--mkel-load.example',
  ];
  expect(new Set(forms.map((typed) => emailSchema.parse(typed)))).toEqual(new Set([forms[2]]));
});

test.each(['a&b@example.com', "o'neil+log@example.com", 'a@example.xn--p1ai'])(
  '%j is an address',
  (typed) => {
    expect(emailSchema.parse(typed)).toBe(typed);
  },
);

test.each([
  'A <a@example.com>, B <b@example.com>',
  'a@example.com; b@example.com',
  'a@example.com, B <b@example.com>',
  'kuski@mäke lä.example',
  'a..b@example.com',
  '',
  'foreman',
  'foreman@example',
  'a@example.com, b@example.com',
  'a@example.com\nBcc: b@example.com',
])('%j is no e-mail address', (typed) => {
  expect(emailSchema.safeParse(typed).error.issues[0].message).toContain('must be an e-mail address');
});

test.each(['012345', ' 012 345 ', '012-345', '012345.', '012345\u200B', '０１２３４５'])(
  '%j is the code 012345',
  (typed) => {
    expect(codeSchema.parse(typed)).toBe('012345');
  },
);

test.each([undefined, null, '', '  ', '\u200B'])('an optional text given as %j is null', (displayName) => {
  expect(
    invitationSchema.parse({ email: 'driver@example.com', role: 'worker', displayName }).displayName,
  ).toBeNull();
});
