import i18next from 'i18next';
import { expect, test } from 'vitest';
import { ApiError, NetworkError, ServerFault } from '@/backend/errors';
import { errorText } from '@/features/actions/error-text';
import { texts } from '@/i18n/texts';

const t = await i18next
  .createInstance()
  .init({ lng: 'fi', resources: { fi: { translation: texts.fi } }, showSupportNotice: false });
const { errors, refusals } = texts.fi;
const refusal = (detail) => new ApiError(422, { message: 'In English', ...detail });

test.each([
  [new NetworkError('timeout'), errors.offline],
  [new ServerFault({ code: 'mail_failed', message: '' }), errors.mail],
  [new ServerFault({ code: 'internal', message: '' }), errors.server],
  [refusal({ code: 'invalid', reason: 'end_before_start' }), refusals.end_before_start],
  [refusal({ code: 'invalid', field: 'note' }), 'Palvelin ei hyväksy yhtä arvoista (note).'],
  [refusal({ code: 'from_a_later_server' }), 'Palvelin hylkäsi tämän: In English'],
  [new TypeError('bug'), errors.unexpected],
])('%s is told by its cause, in the user’s language', (error, text) =>
  expect(errorText(t, error)).toBe(text),
);
