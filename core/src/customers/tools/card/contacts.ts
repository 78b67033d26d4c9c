import {MOBILE_LABEL, NOT_A_PHONE_LABEL, PHONE_LABEL, POSTCODE, STREET} from './vocabulary';

/** Recognition often puts a space beside the at sign or before the last dot. */
const EMAIL = /[\w.+-]+ ?@ ?[a-z\d-]+(?: ?\.[a-z\d-]+|\. (?:com|net|org)\b)+/i;
const WEBSITE = /(?:https?:\/\/|www\.)\S+|\b[a-z\d-]{3,}\.(?:com|net|org|io|cn|de|co\.uk)\b/i;
const NUMBER = /(?:\+ ?)?\(?\d[\d ()./–-]{5,}\d/g;
const CHINESE_MOBILE = /^(?:86)?1[3-9]\d{9}$/;

export const emailIn = (text: string): string | undefined =>
  EMAIL.exec(text)?.[0].replace(/ /g, '').toLowerCase();

export const websiteIn = (text: string): string | undefined =>
  WEBSITE.exec(text)?.[0].replace(/^(?:https?:\/\/)?(?:www\.)?/i, '');

export interface PrintedNumber {
  number: string;
  /** A mobile is best for reaching a person. Zero is a fax or no phone at all. */
  worth: 0 | 1 | 2;
}

export function numbersIn(text: string): PrintedNumber[] {
  return [...text.matchAll(NUMBER)].flatMap((match): PrintedNumber[] => {
    const number = match[0].replace(/–/g, '-');
    const digits = number.replace(/\D/g, '');
    const before = text.slice(0, match.index);
    const after = text.slice(match.index + number.length);
    if (digits.length < 7 || digits.length > 15) {
      return [];
    }
    if (NOT_A_PHONE_LABEL.test(before) || /^\s*\(fax\)/i.test(after)) {
      return [{number, worth: 0}];
    }
    if (MOBILE_LABEL.test(before) || CHINESE_MOBILE.test(digits)) {
      return [{number, worth: 2}];
    }
    const partOfAddress = digits.length < 10 && (STREET.test(text) || POSTCODE.test(text));
    return partOfAddress && !PHONE_LABEL.test(before) ? [] : [{number, worth: 1}];
  });
}
