import {z} from 'zod';
import {date} from '../../api/fields';
import {personSchema} from '../../companies';
import type {Figure} from '../totals';

export const PREVIEW_DAYS = 30;
export const PREVIEW_PEOPLE = 50;

export const PREVIEW_COUNTS = [
  'lateCount',
  'earlyCount',
  'absentDays',
  'outsideCount',
  'missingCount',
] as const satisfies Figure[];
export const PREVIEW_FIGURES = [...PREVIEW_COUNTS, 'workedMin', 'overtimeMin'] as const;
export type PreviewFigure = (typeof PREVIEW_FIGURES)[number];

const figures = z.record(z.enum(PREVIEW_FIGURES), z.int());
export type PreviewFigures = z.infer<typeof figures>;

const comparison = z.object({before: figures, after: figures});
export type Comparison = z.infer<typeof comparison>;

/** Recent days as they are, and as they would be had a change been in force throughout. */
export const rulePreviewSchema = comparison.extend({
  from: date,
  to: date,
  /** Whether any of the people concerned punched on those days. */
  anyPunches: z.boolean(),
  /** How many people's figures differ. */
  affectedCount: z.int(),
  /** The most affected of them first, at most `PREVIEW_PEOPLE`. */
  affected: z.array(comparison.extend({person: personSchema})),
});
export type RulePreview = z.infer<typeof rulePreviewSchema>;

export const figuresThatDiffer = ({before, after}: Comparison): PreviewFigure[] =>
  PREVIEW_FIGURES.filter(figure => before[figure] !== after[figure]);
