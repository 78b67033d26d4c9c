import {z} from 'zod';
import {problem} from '@workplace/core';
import {
  proposedEffectiveDate,
  RULE_PRESETS,
  ruleInputSchema,
  sitesOf,
  type Hours,
  type RuleDetail,
  type RuleFields,
  type RuleInput,
  type Site,
} from '@workplace/core/attendance';
import type {Form} from 'components/fields/useForm';

type Fence = 'fenceName' | 'fenceLat' | 'fenceLng' | 'fenceRadiusM' | 'otherSites';

/** What the editor holds. It keeps hours in everyday mode too, so that switching back loses nothing. */
export interface RuleDraft extends Omit<RuleFields, Fence | 'effectiveFrom' | keyof Hours>, Hours {
  /** Null follows the proposal, which moves with the hours and the clock. */
  effectiveFrom: string | null;
  sites: Site[];
  memberIds: string[];
}

export type RuleForm = Form<RuleDraft>;

export interface Subject {
  /** Undefined for a rule that is being created. */
  rule: RuleDetail | undefined;
  isDefault: boolean;
}

export function draftOf(fields: RuleFields, memberIds: string[]): RuleDraft {
  const hours = fields.startTime ? fields : RULE_PRESETS.office;
  return {
    name: fields.name,
    mode: fields.mode,
    timeZone: fields.timeZone,
    correctionCap: fields.correctionCap ?? null,
    startTime: hours.startTime ?? '',
    endTime: hours.endTime ?? '',
    graceMin: hours.graceMin,
    workdays: hours.workdays,
    breakStart: hours.breakStart ?? null,
    breakEnd: hours.breakEnd ?? null,
    weekdayHours: hours.weekdayHours,
    effectiveFrom: null,
    sites: sitesOf(fields),
    memberIds,
  };
}

/** The first site is the rule's own fence. */
function fencesOf({sites: [first, ...otherSites]}: RuleDraft): Pick<RuleFields, Fence> {
  if (!first) {
    return {otherSites};
  }
  const {name: fenceName, ...fence} = first;
  return {...fence, fenceName, otherSites};
}

export function without(ids: readonly string[], others: readonly string[]): string[] {
  const excluded = new Set(others);
  return ids.filter(id => !excluded.has(id));
}

export function inputOf(draft: RuleDraft, {rule, isDefault}: Subject): RuleInput {
  const {sites, memberIds, effectiveFrom, ...fixed} = draft;
  const {name, mode, timeZone, correctionCap} = draft;
  const fields = {
    ...(mode === 'fixed' ? fixed : {name, mode, timeZone, correctionCap, weekdayHours: []}),
    ...fencesOf(draft),
  };
  const known = rule?.memberIds ?? [];
  const sameMembers = memberIds.length === known.length && without(memberIds, known).length === 0;
  return {
    ...fields,
    effectiveFrom: effectiveFrom ?? proposedEffectiveDate(fields, !rule && isDefault, Date.now()),
    ...(!sameMembers && {memberIds}),
  };
}

const NO_MEMBERS = problem(
  {en: 'Choose who follows this rule.', zh: '请选择适用此规则的成员。'},
  'memberIds',
);

/** The route's own schema, behind the editor's shape. */
export const draftSchema = (subject: Subject): z.ZodType<RuleInput, RuleDraft> =>
  z
    .custom<RuleDraft>()
    .transform((draft): z.input<typeof ruleInputSchema> => inputOf(draft, subject))
    .pipe(
      ruleInputSchema.refine(
        input => subject.isDefault || subject.rule !== undefined || input.memberIds !== undefined,
        NO_MEMBERS,
      ),
    );
