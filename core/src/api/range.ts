import {z} from 'zod';
import {daysBetween, MAX_RANGE_DAYS} from '../time/dates';
import {date} from './fields';
import {problem} from './validation';

/** `from` and `to`, both included. Add fields with `.safeExtend`. */
export const dateRange = z
  .object({from: date, to: date})
  .refine(
    ({from, to}) => from <= to,
    problem({en: 'The end is before the start.', zh: '结束日期早于开始日期。'}, 'to'),
  )
  .refine(
    ({from, to}) => !(daysBetween(from, to) >= MAX_RANGE_DAYS),
    problem(
      {en: `Choose at most ${MAX_RANGE_DAYS} days.`, zh: `最多可选择 ${MAX_RANGE_DAYS} 天。`},
      'to',
    ),
  );
