import type VCard from 'vcf';
import {fill} from '@workplace/core';
import {clipped, MAX_TAGS_READ} from './bounds';
import {addressLine, fullName, isOwnTag, type Entry} from './entry';
import {REASONS} from './reasons';

type Property = VCard.Property & {encoding?: string; charset?: string; pref?: string};

const CARD = {en: 'Card {row}', zh: '第 {row} 张名片'};
const QUOTED_PRINTABLE = /^[^:]*QUOTED-PRINTABLE/i;
const WANTED =
  /^(?:[\w-]+\.)?(?:BEGIN|END|VERSION|FN|N|ORG|TITLE|ROLE|TEL|EMAIL|ADR|CATEGORIES)[;:]/i;
/** A card that is cut at either loses its END, and so is skipped as broken. */
const MAX_CARD_LINES = 100_000;
const MAX_PROPERTIES = 100;

/** One line for each property. `vcf` would take a quoted-printable soft break for a line's end. */
function unfold(card: string): string[] {
  const properties: string[][] = [];
  let [encoded, broken] = [false, false];
  for (const line of card.split('\n', MAX_CARD_LINES)) {
    const folded = !broken && /^[ \t]/.test(line);
    if (!broken && !folded) {
      properties.push([]);
      encoded = QUOTED_PRINTABLE.test(line);
    }
    broken = encoded && line.endsWith('=');
    properties.at(-1)?.push(line.slice(folded ? 1 : 0, broken ? -1 : undefined));
  }
  return properties.map(pieces => pieces.join(''));
}

/** As `vcf` needs it: CRLF, no colon before a value, and no long gaps, which it crawls through. */
const prepare = (card: string): string =>
  unfold(card)
    .filter(line => WANTED.test(line))
    .slice(0, MAX_PROPERTIES)
    .map(line =>
      clipped(line)
        .replace(/;(?:LABEL|GEO)="[^"]*"/gi, '')
        .replace(/\s+/g, ' '),
    )
    .join('\r\n');

type Decode = (quotedPrintable: Buffer) => Buffer;

function rawText(property: Property | undefined, decode: Decode): string {
  const value = property?.valueOf() ?? '';
  const encoded = property?.is('quoted-printable') || /quoted/i.test(property?.encoding ?? '');
  return encoded
    ? new TextDecoder(property?.charset, {fatal: true}).decode(decode(Buffer.from(value)))
    : value;
}

const unescaped = (text: string): string =>
  text.replace(/\\(.)/g, (_, mark: string) => (/n/i.test(mark) ? '\n' : mark)).trim();

/** What the card prefers comes first, then the types listed. */
function preferred(properties: Property[], ...types: string[]): Property[] {
  const rank = (property: Property): number =>
    property.pref || property.is('pref')
      ? -1
      : [...types.map(type => property.is(type)), true].indexOf(true);
  return properties.filter(property => property.valueOf()).sort((a, b) => rank(a) - rank(b));
}

function fieldsOf(card: VCard, decode: Decode): Partial<Entry> {
  const textOf = (property: Property | undefined): string => unescaped(rawText(property, decode));
  const partsOf = (property: Property | undefined, separator = /(?<!\\);/): string[] =>
    rawText(property, decode).split(separator, MAX_TAGS_READ).map(unescaped);
  const all = (name: string): Property[] => [card.data[name] ?? []].flat();
  const [family, given, middle] = partsOf(all('n')[0]);
  const phones = preferred(all('tel'), 'cell', 'work')
    .filter(phone => !phone.is('fax') && !phone.is('pager'))
    .map(phone => textOf(phone).replace(/^tel:/i, ''));
  return {
    name: textOf(all('fn')[0]) || fullName(given, middle, family),
    org: partsOf(all('org')[0])[0],
    title: textOf(all('title')[0] ?? all('role')[0]),
    phone: phones.find(phone => /\d/.test(phone)) ?? phones[0],
    email: textOf(preferred(all('email'), 'work')[0]),
    addressText: addressLine(partsOf(preferred(all('adr'), 'work')[0])),
    tags: partsOf(all('categories')[0], /(?<!\\),/).filter(isOwnTag),
  };
}

export async function readCards(cards: readonly string[]): Promise<Entry[]> {
  const [{default: Card}, {decode}] = await Promise.all([import('vcf'), import('libqp')]);
  const entries: Entry[] = [];
  for (const text of cards) {
    const row = entries.length + 1;
    const at = {row, place: fill(CARD, {row})};
    try {
      entries.push({...at, ...fieldsOf(new Card().parse(prepare(text)), decode)});
    } catch {
      entries.push({...at, fault: REASONS.brokenCard});
    }
  }
  return entries;
}
