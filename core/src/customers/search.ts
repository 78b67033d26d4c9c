// A customer is found by the start of any word of its name, organisation or tags, by any part of
// text in a script without spaces, and by any part of its phone number.
import type {Customer} from './customer';
import {digitsOf, nationalDigitsOf} from './phone';

const TERM_LENGTH = 24;
const SHORTEST_PHONE_END = 4;
const MAX_WORDS = 8;
/** Thai, kana, Han and Hangul. */
const UNSPACED = /[\u0e01-\u0e5b\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af\u{20000}-\u{323af}]/u;

/** Lower case, without accents or punctuation. Only letters, digits and single spaces are left. */
export const fold = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .normalize('NFC')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim();

const clip = (letters: readonly string[], length = TERM_LENGTH): string =>
  letters.slice(0, length).join('').trim();

export const sortNameOf = (name: string): string => clip([...fold(name)], 40);

/** Numbers are typed in any grouping: `020 7946` and `0207946` are one word. */
const wordsIn = (folded: string, most: number): string[] =>
  folded
    .replace(/(\d) (?=\d)/g, '$1')
    .split(' ', most)
    .filter(Boolean)
    .map(word => clip([...word]));

/** The text from each place where a word may start, up to the next space. */
function tailsOf(text: string): string[] {
  const letters = [...fold(text)];
  return letters.flatMap((letter, index) => {
    const before = letters[index - 1] ?? ' ';
    const starts = letter !== ' ' && (before === ' ' || UNSPACED.test(before + letter));
    return starts ? wordsIn(letters.slice(index).join(''), 1) : [];
  });
}

export type Searchable = Pick<Customer, 'name' | 'org' | 'tags' | 'phone' | 'phoneKey'>;

function phoneTerms({phone, phoneKey}: Searchable): string[] {
  if (!phone || !phoneKey) {
    return [];
  }
  const national = nationalDigitsOf(phoneKey);
  const ends = [...national].map((_, index) => national.slice(index));
  const long = ends.filter(end => end.length >= SHORTEST_PHONE_END);
  return [digitsOf(phone), digitsOf(phoneKey), ...long].map(digits => clip([...digits]));
}

/** A word matches a customer if one of these starts with it. */
export function searchTermsOf(customer: Searchable): string[] {
  const texts = [customer.name, customer.org ?? '', ...customer.tags];
  return [...new Set([...texts.flatMap(tailsOf), ...phoneTerms(customer)])].filter(Boolean);
}

/** The words to find. There are none where nothing but punctuation was typed, which matches nobody. */
export const searchOf = (typed: string): string[] => wordsIn(fold(typed), MAX_WORDS);

export const matchesSearch = (terms: readonly string[], words: readonly string[]): boolean =>
  words.length > 0 && words.every(word => terms.some(term => term.startsWith(word)));
