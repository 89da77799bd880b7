import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';

const emailAddress = z.email({ pattern: z.regexes.html5Email }).regex(/@.+\./);

export const isEmail = (identity) => identity.includes('@');

/** One spelling per person: `{identity}`, or `{problem}` with a sentence for the field. */
export function normaliseIdentity(typed, defaultCountry) {
  // Numbers pasted from a contacts app carry invisible direction marks.
  const text = typed
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();
  if (isEmail(text)) {
    return emailAddress.safeParse(text).success
      ? { identity: text.toLowerCase() }
      : { problem: 'Check this e-mail address. It should look like name@example.org.' };
  }
  if (!/\d/.test(text)) return { problem: 'Enter your phone number or e-mail address.' };

  const dialled = text.replace(/^\(\+/, '+(').replace(/^00/, '+');
  if (!dialled.startsWith('+') && !defaultCountry) {
    return { problem: 'Start with your country code, such as +44 or +86.' };
  }
  const phone = parsePhoneNumberFromString(dialled, { defaultCountry, extract: false });
  // A run of leading zeros can give a number that reads as another when it is sent back to us.
  const isStable = phone && parsePhoneNumberFromString(phone.number)?.number === phone.number;
  return isStable && phone.isPossible() && !phone.ext
    ? { identity: phone.number }
    : { problem: 'Check this phone number. It may have too few or too many digits.' };
}
