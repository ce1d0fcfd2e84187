import punycode from 'punycode/punycode.js';
import { z } from 'zod';
import { plainText } from '../typed/plain-text';

const ATOM = "[a-z0-9!#$%&'*+/=?^_`{|}~-]+";
const ADDRESS = new RegExp(`^${ATOM}(\\.${ATOM})*@([a-z0-9][a-z0-9-]*\\.)+([a-z]{2,}|xn--[a-z0-9-]+)$`);

/** A user's id comes from their address, so every way to write one must give the same text. */
function bareAddress(typed: string): string {
  const text = plainText(typed).replace(/[\s;,.]+$/, '');
  const [, name = '', bracketed] = /^([^<>]*)<([^<>]*)>$/.exec(text) ?? [];
  const address = (bracketed ?? text).trim().replace(/^mailto:/, '');
  // Another address before the brackets makes it a list, of which none may be dropped unasked.
  if (name.replaceAll(address, '').includes('@')) return text;
  // Encoding would hide a space or a stray sign inside a label that looks valid.
  return /@[\p{L}\p{M}\p{N}.-]+$/u.test(address) && address.split('@').length === 2
    ? punycode.toASCII(address)
    : address;
}

const TOO_LONG = { abort: true, error: 'must be at most 254 characters' };

/** Parses to lower case, with an international domain in its `xn--` form. */
export const emailSchema = z
  .string({ error: 'must be an e-mail address' })
  .max(500, TOO_LONG)
  .overwrite(bareAddress)
  .max(254, TOO_LONG)
  .refine((address) => ADDRESS.test(address), {
    error: 'must be an e-mail address, such as name@example.com',
  });
