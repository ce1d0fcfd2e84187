import { expect, test } from 'vitest';
import { codeSchema, emailSchema, invitationSchema } from '../src';

test('an e-mail address ignores case and surrounding spaces', () => {
  expect(emailSchema.parse(' Foreman@Example.COM\u00a0')).toBe('foreman@example.com');
});

test.each([
  '',
  'foreman',
  'foreman@example',
  'a@example.com, b@example.com',
  'a@example.com\nBcc: b@example.com',
])('%j is no e-mail address', (typed) => {
  expect(emailSchema.safeParse(typed).error.issues[0].message).toContain('must be an e-mail address');
});

test.each(['012345', ' 012 345 ', '012-345', '０１２３４５'])('%j is the code 012345', (typed) => {
  expect(codeSchema.parse(typed)).toBe('012345');
});

test.each([undefined, null, '', '  '])('an optional text given as %j is null', (displayName) => {
  expect(
    invitationSchema.parse({ email: 'driver@example.com', role: 'worker', displayName }).displayName,
  ).toBeNull();
});
