import type {Text} from '@workplace/core';
import {importRefusals, MAX_IMPORT_ROWS} from '@workplace/core/customers/tools';
import type {DateOrder} from './dates';

export const TEXT_FIELDS = ['name', 'org', 'title', 'phone', 'email', 'addressText'] as const;

/** One customer as a file has it, before it is checked. */
export interface Entry extends Partial<Record<(typeof TEXT_FIELDS)[number], string>> {
  row: number;
  place: Text;
  tags?: string[];
  nextFollowUp?: string;
  /** How its table writes dates, where that is certain. */
  dateOrder?: DateOrder;
  /** Why it cannot be read at all. */
  fault?: Text;
}

export interface Contents {
  entries: Entry[];
  unusedColumns: string[];
}

export function withinLimit<Item>(items: Item[]): Item[] {
  if (items.length > MAX_IMPORT_ROWS) {
    throw importRefusals.tooManyRows({limit: MAX_IMPORT_ROWS});
  }
  return items;
}

const HAN = /^\p{Script=Han}+$/u;

/** Chinese names put the family name first, with no space. */
export function fullName(given = '', middle = '', family = ''): string {
  return HAN.test(family + middle + given)
    ? family + middle + given
    : [given, middle, family].filter(Boolean).join(' ');
}

/** The parts of an address, each of which may be empty or span lines, as one line. */
export const addressLine = (parts: readonly string[]): string =>
  parts
    .flatMap(part => part.split('\n'))
    .map(part => part.trim().replace(/,$/, ''))
    .filter(Boolean)
    .join(', ');

/** Labels that an address book gives to every contact. */
export const isOwnTag = (tag: string): boolean => !/^(?:\* .*|my ?contacts|starred|)$/i.test(tag);
