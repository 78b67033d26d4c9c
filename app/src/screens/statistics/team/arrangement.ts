import type {Figure, TeamRow} from '@workplace/core/attendance';

export type Column = Figure | 'name';

/** How the team table is searched, filtered and sorted. */
export interface Arrangement {
  search: string;
  ruleId: string | null;
  /** Keeps the people for whom this figure is not zero. */
  only: Figure | null;
  sortBy: Column;
  descending: boolean;
}

export const UNFILTERED = {search: '', ruleId: null, only: null};
export const UNARRANGED: Arrangement = {...UNFILTERED, sortBy: 'name', descending: false};

/** Names start at A and figures at the largest. */
export const sortedBy = (arrangement: Arrangement, sortBy: Column): Arrangement => ({
  ...arrangement,
  sortBy,
  descending: sortBy !== 'name',
});

/** Case and accents do not matter to a search. */
const folded = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

export interface SearchableRow extends TeamRow {
  /** The email address, for those who share their name with another row. */
  tellsApart: string | null;
  searched: string;
}

/** The slow part, done once for each reply: the order of names in the reader's language. */
export function byName(rows: readonly TeamRow[], language: string): SearchableRow[] {
  const collator = new Intl.Collator(language);
  return [...rows]
    .sort((a, b) => collator.compare(a.name, b.name))
    .map((row, index, all) => {
      const hasNamesake = all[index - 1]?.name === row.name || all[index + 1]?.name === row.name;
      const tellsApart = hasNamesake ? row.email : null;
      return {...row, tellsApart, searched: folded(`${row.name} ${tellsApart ?? ''}`)};
    });
}

/** `rows` come from `byName`, so ties stay in the order of names. */
export function arrange(
  rows: readonly SearchableRow[],
  {search, ruleId, only, sortBy, descending}: Arrangement,
): SearchableRow[] {
  const wanted = folded(search.trim());
  const kept = rows.filter(
    row =>
      row.searched.includes(wanted) &&
      (!ruleId || row.rules.some(rule => rule.id === ruleId)) &&
      (!only || row.totals[only] > 0),
  );
  if (sortBy === 'name') {
    return descending ? kept.reverse() : kept;
  }
  const sign = descending ? -1 : 1;
  return kept
    .map((row, place) => ({row, place}))
    .sort((a, b) => sign * (a.row.totals[sortBy] - b.row.totals[sortBy]) || a.place - b.place)
    .map(({row}) => row);
}
