import {isSupportedCountry, parseDigits, parsePhoneNumberFromString} from 'libphonenumber-js';

export const digitsOf = (typed: string): string => parseDigits(typed);

/**
 * What two spellings of one number share: its E.164 form, read in `region` where it has no country
 * code, or else its digits. Null where there are none.
 */
export function phoneKeyOf(typed: string | null | undefined, region: string | null): string | null {
  const plain = (typed ?? '').normalize('NFKC');
  const country = region && isSupportedCountry(region) ? region : undefined;
  const number = parsePhoneNumberFromString(plain, country);
  return number?.isPossible() ? number.number : digitsOf(plain) || null;
}

/** The digits of a number as it is dialled inside its own country. */
export function nationalDigitsOf(phoneKey: string): string {
  return digitsOf(parsePhoneNumberFromString(phoneKey)?.formatNational() ?? phoneKey);
}

/**
 * What to hand to the dialler. A number without a country code is dialled as typed, less any
 * extension: the region that it was read in is good enough for a warning, but not for a call.
 */
export function numberToDial(typed: string | null): string | null {
  const plain = (typed ?? '').normalize('NFKC');
  const international = parsePhoneNumberFromString(plain)?.number;
  return international ?? (digitsOf(/\d[\d\s()./-]*/.exec(plain)?.[0] ?? '') || null);
}
