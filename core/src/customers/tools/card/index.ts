import {emailIn, numbersIn, websiteIn} from './contacts';
import {
  ADDRESS_LABEL,
  FAMILY_NAME,
  JOB_TITLE,
  LEGAL_FORM,
  POSTCODE,
  STREET,
  TRADE,
} from './vocabulary';

/** A run of recognised text, in reading order. Heights only need to compare with each other. */
export interface CardLine {
  text: string;
  height: number;
}

export const CARD_FIELDS = ['name', 'org', 'title', 'phone', 'email', 'addressText'] as const;
export type CardFields = Partial<Record<(typeof CARD_FIELDS)[number], string>>;

const HAN = /[\u4e00-\u9fff]/;
const HAN_NAME = /^[\u4e00-\u9fff]{2,4}$/;
const LATIN_NAME =
  /^\p{Lu}[\p{L}'’.-]*(?: (?:\p{Lu}[\p{L}'’.-]*|van|von|der|de|da|di|la|del|bin|al)){1,4}$/u;
/** A pin or a house before an address is read as one character. */
const ICON = /^[A-Za-z(0] /;
/** Many typefaces draw a capital I as a small L. */
const MISREAD_INITIAL = /^(\p{Lu}\p{L}+ )l(?=[^aeiou]\p{Ll}+$)/u;
const DEGREES = /(?:,? (?:Ph\.?D|MBA|CPA|CFA|M\.?D|MSc|BSc|Esq|PMP|DDS)\.?)+$/;

const lettersOf = (text: string): string =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z]/g, '');

const isPerson = (text: string): boolean =>
  HAN_NAME.test(text) || LATIN_NAME.test(text.replace(DEGREES, ''));

/** "Dana Reed, Sales Director" and "李明 销售经理" are two things on one line. */
function nameAndTitle(text: string): string[] {
  const chinese = /^([\u4e00-\u9fff] ?[\u4e00-\u9fff]{1,2}) (.{2,})$/.exec(text);
  const [, name, title] = chinese ?? /^(.+?)(?:,| [–—-]) (.+)$/.exec(text) ?? [];
  const isName = name && (chinese ? FAMILY_NAME.test(name) : isPerson(name));
  const isTitle = title && (JOB_TITLE.test(title) || (title.includes(' ') && isHeadline(title)));
  const isCompany = name && (LEGAL_FORM.test(text) || STREET.test(name));
  return isName && isTitle && !isCompany && !JOB_TITLE.test(name) ? [name, title] : [text];
}

/** One line for each thing that is said, without the marks that icons and rules are read as. */
function tidy(lines: readonly CardLine[]): CardLine[] {
  return lines.flatMap(({text, height}) =>
    text
      .normalize('NFKC')
      .split(/ [|•·«»] /)
      .map(part => part.replace(/\s+/g, ' ').replace(/^[^\p{L}\d+(#]+|[^\p{L}\d.)]+$/gu, ''))
      .map(part => part.replace(MISREAD_INITIAL, '$1I'))
      .flatMap(nameAndTitle)
      .map(part => ({text: part.replace(/([\u4e00-\u9fff]) (?=[\u4e00-\u9fff])/g, '$1'), height}))
      .filter(line => line.text.length > 1),
  );
}

const looksLikeAddress = (text = ''): boolean =>
  ADDRESS_LABEL.test(text) || POSTCODE.test(text) || (STREET.test(text) && /\d/.test(text));

/** A line that plainly is one, or that continues one: a numbered street before it, a town after. */
function isAddress({text}: CardLine, index: number, lines: readonly CardLine[]): boolean {
  const [before, after] = [lines[index - 1]?.text, lines[index + 1]?.text];
  const numbered = /^\d+[a-z]? \p{Lu}|^\p{Lu}[\p{L}.-]+ \d+[a-z]?$|^\p{Lu}.* [A-Z]{1,2}\d/u.test(
    text,
  );
  const town =
    /^\p{Lu}\p{Ll}+$/u.test(text) && looksLikeAddress(before) && !POSTCODE.test(before ?? '');
  return looksLikeAddress(text) || town || (numbered && [before, after].some(looksLikeAddress));
}

function best(lines: readonly CardLine[], score: (line: CardLine) => number): CardLine | undefined {
  return [...lines].sort((a, b) => score(b) - score(a))[0];
}

/** Cards print names in capitals for style. */
const inNameCase = (name: string): string =>
  name === name.toUpperCase()
    ? name.replace(
        /(\p{Lu})(\p{Lu}+)/gu,
        (_, first: string, rest: string) => first + rest.toLowerCase(),
      )
    : name;

/** Who the card belongs to and where they work, from the lines that hold no contact details. */
function identityIn(lines: readonly CardLine[], mailbox: string, domain: string): CardFields {
  const tallest = Math.max(1, ...lines.map(line => line.height));
  const size = (line: CardLine): number => line.height / tallest;
  const wordsIn = (text: string, whole: string): number =>
    text
      .split(/[ -]/)
      .map(lettersOf)
      .filter(word => word.length > 2 && whole.includes(word)).length;

  const title = best(
    lines.filter(({text}) => JOB_TITLE.test(text) && !LEGAL_FORM.test(text)),
    ({text}) => Number(HAN.test(text)) - wordsIn(text, domain) - wordsIn(text, mailbox),
  );
  const others = lines.filter(line => line !== title);
  const nearTitle = (line: CardLine): number =>
    title ? ({1: 1.5, [-1]: 0.5}[lines.indexOf(title) - lines.indexOf(line)] ?? 0) : 0;

  const name = best(
    others.filter(({text}) => isPerson(text) && !LEGAL_FORM.test(text) && !TRADE.test(text)),
    line =>
      size(line) +
      nearTitle(line) +
      (wordsIn(line.text, mailbox) > 0 ? 3 : 0) +
      (FAMILY_NAME.test(line.text) ? 4 : 0) -
      (wordsIn(line.text, domain) > 0 ? 1 : 0),
  );

  const orgSigns = ({text}: CardLine): number =>
    (LEGAL_FORM.test(text) ? 4 : 0) + (TRADE.test(text) ? 1 : 0) + 2 * wordsIn(text, domain);
  const org = best(
    others.filter(line => line !== name && (orgSigns(line) > 0 || (name && isHeadline(line.text)))),
    line => orgSigns(line) + size(line) + (HAN.test(line.text) && orgSigns(line) > 0 ? 6 : 0),
  );

  // A title in words that are not listed stands close to the name, more often under it.
  const at = name ? lines.indexOf(name) : NaN;
  const unlisted = [1, -1, 2]
    .map(step => lines[at + step])
    .find(line => line && line !== org && isHeadline(line.text));
  return {
    name: name && inNameCase(name.text.replace(DEGREES, '')),
    org: org?.text,
    title: (title ?? unlisted)?.text,
  };
}

/** A few capitalised words, unlike a slogan or the noise of a logo. */
function isHeadline(text: string): boolean {
  return /^(?=.{4})\p{Lu}[\p{L}'’-]+(?: (?:&|of|and|\p{Lu}[\p{L}'’-]+)){0,3}$/u.test(text);
}

/** What a business card says, for a person to confirm. Null if it says nothing of use. */
export function readCard(recognised: readonly CardLine[]): CardFields | null {
  const lines = tidy(recognised);
  const texts = lines.map(line => line.text);
  const email = texts.map(emailIn).find(Boolean);
  const [mailbox = '', host = texts.map(websiteIn).find(Boolean) ?? ''] = email?.split('@') ?? [];
  const phones = texts.flatMap(numbersIn).filter(({worth}) => worth > 0);

  const words = lines.filter(
    ({text}) => !text.includes('@') && !websiteIn(text) && numbersIn(text).length === 0,
  );
  const address = words
    .filter(isAddress)
    .map(({text}) => text.replace(ADDRESS_LABEL, '').replace(ICON, ''));
  const fields = Object.entries({
    ...identityIn(
      words.filter((...line) => !isAddress(...line)),
      lettersOf(mailbox),
      lettersOf(host.split('.')[0] ?? ''),
    ),
    phone: phones.sort((a, b) => b.worth - a.worth)[0]?.number,
    email,
    // A bilingual card gives its address twice.
    addressText: address.some(part => HAN.test(part))
      ? address.filter(part => HAN.test(part)).join(' ')
      : address.join(', '),
  }).filter(([, value]) => value);
  return fields.length > 0 ? Object.fromEntries(fields) : null;
}
