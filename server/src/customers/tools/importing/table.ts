import {fill} from '@workplace/core';
import {clipped, MAX_TAGS_READ} from './bounds';
import {orderOf} from './dates';
import {addressLine, fullName, isOwnTag, withinLimit, type Contents, type Entry} from './entry';
import {headingOf, type Column} from './headings';
import {REASONS} from './reasons';

/** How far down the headings may stand, under titles and empty rows. */
export const HEADING_ROWS = 30;

const MAX_COLUMNS = 300;

const NAMING: Column[] = ['name', 'given', 'family', 'customer', 'org'];
const ADDRESS: Column[] = ['street', 'street2', 'city', 'region', 'postcode', 'country'];
/** Google puts several values in one cell with this between them. */
const SEVERAL = ':::';
const TOTAL = /^(?:(?:grand )?totals?|合计|总计):?$/i;

const ROW = {en: 'Row {row}', zh: '第 {row} 行'};
const ROW_OF_SHEET = {en: '{sheet}, row {row}', zh: '{sheet} 第 {row} 行'};

/** The row that names the most known columns, one of them a name. `known` is 0 if there is none. */
export function findHeadings(rows: readonly string[][]): {index: number; known: number} {
  const counts = rows.slice(0, HEADING_ROWS).map(cells => {
    const columns = new Set(
      cells.slice(0, MAX_COLUMNS).flatMap(cell => headingOf(cell)?.column ?? []),
    );
    return NAMING.some(column => columns.has(column)) ? columns.size : 0;
  });
  const known = Math.max(0, ...counts);
  return {index: counts.indexOf(known), known};
}

/** Without the marks that keep a spreadsheet from reading text as a formula or a number. */
const unguarded = (cell: string): string =>
  clipped(cell.trim())
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=[=+@\d-])/, '');

/** Reads a customer from a row under these headings. */
function rowReader(headings: string[]): (cells: string[]) => Partial<Entry> {
  const known = headings
    .flatMap((text, index) => {
      const heading = headingOf(text);
      // Google says what kind each number is in the column before it.
      const labelled = /^phone \d - (?:label|type)$/i.test(headings[index - 1] ?? '');
      return heading ? [{...heading, index, labelled}] : [];
    })
    .sort((a, b) => a.rank - b.rank);
  const has = (wanted: Column): boolean => known.some(({column}) => column === wanted);

  return cells => {
    const value = (wanted: Column): string =>
      known
        .filter(({column}) => column === wanted)
        .filter(({index, labelled}) => !(labelled && /fax|pager/i.test(cells[index - 1] ?? '')))
        .map(({index}) => unguarded(cells[index] ?? ''))
        .find(Boolean) ?? '';
    const first = (wanted: Column): string => value(wanted).split(SEVERAL)[0]?.trim() ?? '';
    const person =
      has('given') || !has('family')
        ? value('name') || fullName(value('given'), value('middle'), value('family'))
        : fullName(value('name'), value('middle'), value('family'));
    return {
      name: person || value('customer'),
      org: value('org') || (person && value('customer') !== person ? value('customer') : ''),
      title: value(has('title') ? 'title' : 'bareTitle'),
      phone: first('phone'),
      email: first('email'),
      addressText: addressLine([first('formattedAddress')]) || addressLine(ADDRESS.map(first)),
      tags: value('tags')
        .split(/:::|[;,，；、|\n]/, MAX_TAGS_READ)
        .map(tag => tag.trim())
        .filter(isOwnTag),
      nextFollowUp: value('nextFollowUp'),
    };
  };
}

const isFilled = (cell: string | undefined): boolean => Boolean(cell?.trim());

/** The customers of a CSV file or of one sheet. Null if it has no headings. */
export function readTable(rows: readonly string[][], sheet?: string): Contents | null {
  const {index, known} = findHeadings(rows);
  const headings = rows[index]?.slice(0, MAX_COLUMNS);
  if (known === 0 || !headings) {
    return null;
  }
  const read = rowReader(headings);
  const body = rows.slice(index + 1);
  const filled = withinLimit(body.filter(cells => cells.some(isFilled)));
  const entries = body.flatMap((cells, offset): Entry[] => {
    const repeatsHeadings = cells.every((cell, column) => cell === headings[column]);
    if (!cells.some(isFilled) || repeatsHeadings) {
      return [];
    }
    const row = index + offset + 2;
    const entry = {
      ...read(cells),
      row,
      place: fill(sheet ? ROW_OF_SHEET : ROW, {row, sheet: sheet ?? ''}),
    };
    if (cells.slice(headings.length).some(isFilled)) {
      return [{...entry, fault: REASONS.extraCells}];
    }
    const isRemark = (cells.length === 1 && headings.length > 1) || TOTAL.test(entry.name ?? '');
    return [isRemark ? {...entry, fault: REASONS.remark} : entry];
  });
  const dateOrder = orderOf(entries.map(entry => entry.nextFollowUp ?? ''));
  entries.forEach(entry => (entry.dateOrder = dateOrder));
  const unusedColumns = headings.filter(
    (text, column) =>
      isFilled(text) && !headingOf(text) && filled.some(cells => isFilled(cells[column])),
  );
  return {entries, unusedColumns: unusedColumns.map(text => text.trim().slice(0, 60))};
}
