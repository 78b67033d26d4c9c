import {t} from 'locales';

/** `Q3 2026` for `2026-Q3`. */
export const formatQuarter = (period: string): string =>
  t('objectives.quarter', {year: period.slice(0, 4), quarter: period.slice(6)});
