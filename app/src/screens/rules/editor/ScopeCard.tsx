import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {versionAfter, type RuleDetail, type RuleInput} from '@workplace/core/attendance';
import {addDays, monthRange} from '@workplace/core/time';
import {Card} from 'components/Card';
import {DateField} from 'components/fields/DateField';
import {MembersField} from 'components/fields/MemberField';
import {Notice} from 'components/Notice';
import {Text} from 'components/Text';
import {formatDay} from 'lib/format';
import {useNames} from '../useNames';
import {nameList, todayFor, versionOn} from '../words';
import {without, type RuleForm, type Subject} from './draft';

interface TimingProps {
  rule: RuleDetail | undefined;
  input: RuleInput;
}

/** What the effective date means for days already worked and for the rule's other versions. */
export function TimingNotices({rule, input}: TimingProps): ReactNode {
  const {t} = useTranslation();
  const {effectiveFrom} = input;
  const today = todayFor(input);
  const date = formatDay(effectiveFrom);
  const later = rule && versionAfter(rule.versions, effectiveFrom);
  const earlier = rule && versionAfter(rule.versions, today);
  return (
    <>
      {(effectiveFrom < today || (rule && effectiveFrom === today)) && (
        <Notice tone="warn" text={t('rules.editor.backdated', {date})} />
      )}
      {rule?.versions.some(version => version.effectiveFrom === effectiveFrom) && (
        <Notice text={t('rules.editor.replaces', {date})} />
      )}
      {earlier && earlier.effectiveFrom < effectiveFrom && (
        <Notice
          text={t('rules.editor.stillStarts', {
            number: earlier.number,
            date: formatDay(earlier.effectiveFrom),
          })}
        />
      )}
      {later && (
        <Notice
          tone="warn"
          text={t('rules.editor.takenOver', {
            number: later.number,
            date: formatDay(later.effectiveFrom),
          })}
        />
      )}
    </>
  );
}

interface Props extends Subject {
  form: RuleForm;
  input: RuleInput;
  rules: readonly RuleDetail[];
}

/** Who follows the rule, and from when. */
export function ScopeCard({form, input, rule, rules, isDefault}: Props): ReactNode {
  const {t} = useTranslation();
  const namesOf = useNames();
  const added = new Set(without(form.values.memberIds, rule?.memberIds ?? []));
  const lastClosed = rules[0]?.closedMonths.at(-1);
  return (
    <Card title={t('rules.editor.scope')}>
      {isDefault ? (
        <Text ink="muted">{t('rules.members.default')}</Text>
      ) : (
        <MembersField
          label={t('rules.members.title')}
          hint={t('rules.editor.membersHint')}
          {...form.field('memberIds')}
        />
      )}
      {rules.map(other => {
        const names = namesOf(other.memberIds.filter(userId => added.has(userId)));
        const values = {names: nameList(names), rule: versionOn(other).name};
        return (
          names.length > 0 && <Notice key={other.id} text={t('rules.editor.takenFrom', values)} />
        );
      })}
      <DateField
        label={t('rules.editor.effectiveFrom')}
        hint={t('rules.editor.effectiveHint')}
        earliest={lastClosed && addDays(monthRange(lastClosed).to, 1)}
        {...form.field('effectiveFrom')}
        value={input.effectiveFrom}
      />
      <TimingNotices rule={rule} input={input} />
    </Card>
  );
}
