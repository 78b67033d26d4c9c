import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ATTENDANCE_TYPES, formatAmount, type ApprovalDetail} from '@workplace/core/approvals';
import {Card} from 'components/Card';
import {Detail} from 'components/Detail';
import {formatDay, formatMoment} from 'lib/format';
import {titleOf, workingText} from '../wording';
import {StateChip} from './StateChip';
import {ZoneNote} from './ZoneNote';

/** What was asked for. Only the fields that the request has are drawn. */
export function RequestFacts({approval}: {approval: ApprovalDetail}): ReactNode {
  const {t} = useTranslation();
  const {type, fields, amount, startAt, endAt, working, timeZone} = approval;
  const {kind, at, category, spentOn, neededBy} = fields;
  const facts = [
    ['destination', fields.destination],
    ['startAt', startAt && formatMoment(startAt, timeZone)],
    ['endAt', endAt && formatMoment(endAt, timeZone)],
    ['working', working && workingText(working)],
    ['kind', kind && at && `${t(`punching.kinds.${kind}`)} · ${formatMoment(at, timeZone)}`],
    ['item', fields.item],
    ['quantity', fields.quantity?.toString()],
    [type === 'expense' ? 'amount' : 'cost', amount === null ? null : formatAmount(amount)],
    ['category', category && t(`approvals.categories.${category}`)],
    ['spentOn', spentOn && formatDay(spentOn)],
    ['neededBy', neededBy && formatDay(neededBy)],
    ['reason', fields.reason],
  ] as const;
  return (
    <Card title={titleOf(approval)} aside={<StateChip state={approval.state} />}>
      {facts.map(([name, value]) => (
        <Detail key={name} label={t(`approvals.fields.${name}`)} value={value} />
      ))}
      {ATTENDANCE_TYPES.includes(type) && <ZoneNote zone={timeZone} />}
    </Card>
  );
}
