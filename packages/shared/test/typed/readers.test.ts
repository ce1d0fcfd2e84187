import { expect, test } from 'vitest';
import { nameSchema, parseBreak, parseClockTime, payloadSchemas, recordSchemas } from '../../src';

test.each([
  [
    30,
    [
      '30',
      '30m',
      '30 mins',
      '0:30',
      '00:30',
      ' 30 MIN. ',
      '30\u00A0minuuttia',
      '0,5 h',
      '３０',
      '\u200E30\n',
    ],
  ],
  [60, ['1h', '1 h', '1:00', '1 hour', '1 tunti', '60']],
  [75, ['1h15', '1 h 15 min', '1:15', '1.25h']],
  [0, ['', ' ', '0']],
  [240, ['4h']],
  [null, ['241', '5h', '-5', '1.5', '0.30', '0.30 h', '0:75', '30 15', 'lunch', '1e2', '0.01h']],
])('a break is read as %s', (minutes, spellings) => {
  for (const typed of spellings) expect(parseBreak(typed), typed).toBe(minutes);
});

test.each([
  ['07:30', ['07:30', '7:30', '7.30', '7,30', '730', '0730', ' 7 30 ', 'klo 7.30', '07:30:15', '7:30 AM']],
  ['19:00', ['19', '1900', '7pm', '7 p.m.']],
  ['00:00', ['0', '00:00', '24:00', '12 am']],
  [null, ['', '25', '24:01', '7:60', '7:3', '13 pm', '12345', 'noon']],
])('a clock time is read as %s', (time, spellings) => {
  for (const typed of spellings) expect(parseClockTime(typed), typed).toBe(time);
});

test.each(['', '   ', '\u200B', '\u00A0\u200E\u2060', '\u3164', '\u2800', '\uFE0F', '\u00AD'])(
  'the name %j is refused as empty',
  (name) => {
    const messages = nameSchema(80)
      .safeParse(name)
      .error?.issues.map(({ message }) => message);
    expect(messages).toEqual(['must be text of 1 to 80 characters']);
  },
);

test.each(['Łódź', '7', '李', '🚚', 'می\u200Cخواهم'])('the name %j is kept as typed', (name) => {
  expect(nameSchema(80).parse(` ${name} `)).toBe(name);
});

test.each(['site', 'vehicle', 'material'])(
  'an invisible name of a %s is refused, but read when stored',
  (entity) => {
    const id = '0b8c6f1e-5a57-4c0e-9d3b-2f6a1c7e4d90';
    const names = { name: '\u200B', registration: '\u200B' };
    const item = {
      id,
      companyId: id,
      editedBy: null,
      updatedAt: '2026-03-16T08:00:00Z',
      type: 'truck',
      defaultUnit: 't',
    };
    expect(payloadSchemas[entity].safeParse({ ...item, ...names }).error.issues).toHaveLength(1);
    expect(recordSchemas[entity].safeParse({ ...item, ...names }).success).toBe(true);
  },
);
