import type {Role} from '../companies';
import {addMonths} from '../time/dates';

/** The quarter of a date or a month, such as `2026-Q3`. */
export const quarterOf = (date: string): string =>
  `${date.slice(0, 4)}-Q${Math.ceil(Number(date.slice(5, 7)) / 3)}`;

export function addQuarters(period: string, quarters: number): string {
  const before = Number(period.slice(6)) - 1;
  return quarterOf(addMonths(`${period.slice(0, 4)}-01`, (before + quarters) * 3));
}

/** The average of the key results, and 0 without any. */
export function averageProgress(keyResults: readonly {progress: number}[]): number {
  return keyResults.reduce((sum, {progress}) => sum + progress, 0) / (keyResults.length || 1);
}

/** For display. Only what is complete reads 100. */
export const wholePercent = (progress: number): number =>
  progress < 100 ? Math.min(99, Math.round(progress)) : 100;

export const mayChange = (
  {ownerId}: {ownerId: string},
  user: {id: string; role: Role | null},
): boolean => user.role === 'admin' || user.id === ownerId;
