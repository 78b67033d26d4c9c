import {isDuration, type Figure, type Ledger} from '@workplace/core/attendance';
import {formatDuration} from 'lib/format';
import {t} from 'locales';
import type {Tone} from 'theme';

export const figureLabel = (figure: Figure): string => t(`statistics.figures.${figure}`);

export const formatFigure = (figure: Figure, value: number): string =>
  isDuration(figure) ? formatDuration(value) : String(value);

/** `Times late: 2` */
export const describeFigure = (figure: Figure, value: number): string =>
  t('statistics.labelled', {label: figureLabel(figure), value: formatFigure(figure, value)});

/** `176:05`, where there is no room for words. */
export const formatHours = (minutes: number): string =>
  `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;

/** The counts of exceptions, the gravest first. */
export const EXCEPTION_FIGURES = [
  'absentDays',
  'missingCount',
  'lateCount',
  'earlyCount',
  'outsideCount',
] as const satisfies readonly Figure[];

/** The figures that call for attention when they are not zero. */
export const FIGURE_TONES: Partial<Record<Figure, Tone>> = {
  absentDays: 'bad',
  missingCount: 'bad',
  lateCount: 'warn',
  lateMin: 'warn',
  earlyCount: 'warn',
  earlyMin: 'warn',
  outsideCount: 'warn',
  shortMin: 'warn',
};

/** Whose figures they are. */
export const nameIn = (book: {ledger: Ledger} | undefined): string | undefined =>
  book?.ledger.people.find(person => person.id === book.ledger.userId)?.name;
