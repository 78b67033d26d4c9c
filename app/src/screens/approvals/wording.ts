import {
  formatAmount,
  type Approval,
  type ApprovalType,
  type WorkingTime,
} from '@workplace/core/approvals';
import {dateAt} from '@workplace/core/time';
import type {IconName} from 'components/Icon';
import {formatDuration, formatMoment, formatTime} from 'lib/format';
import {t} from 'locales';

export const TYPE_ICONS: Record<ApprovalType, IconName> = {
  leave: 'beach',
  expense: 'receipt-text-outline',
  trip: 'airplane',
  purchase: 'cart-outline',
  itemRequest: 'package-variant-closed',
  correction: 'clock-edit-outline',
};

export const titleOf = ({type, fields: {leaveType}}: Approval): string =>
  leaveType ? t(`punching.leaveTypes.${leaveType}`) : t(`approvals.types.${type}`);

export const nameOf = ({name, hasLeft}: Approval['approver']): string =>
  hasLeft ? t('approvals.formerMember', {name}) : name;

/** The few words that tell one request from another of its type. */
export function gistOf({amount, fields}: Approval): string {
  const {kind, destination, item, quantity, reason} = fields;
  const goods = item && quantity && quantity > 1 ? `${item} ×\u00a0${quantity}` : item;
  const what = kind ? t(`punching.kinds.${kind}`) : destination || goods || reason;
  return [amount && formatAmount(amount), what].filter(Boolean).join(' · ');
}

/** The time that a request is about, if it is about one. */
export function timeOf({startAt, endAt, fields: {at}, timeZone}: Approval): string | null {
  if (!startAt || !endAt) {
    return at ? formatMoment(at, timeZone) : null;
  }
  const oneDay = dateAt(Date.parse(startAt), timeZone) === dateAt(Date.parse(endAt), timeZone);
  return t('approvals.span', {
    from: formatMoment(startAt, timeZone),
    to: (oneDay ? formatTime : formatMoment)(endAt, timeZone),
  });
}

export const workingText = ({minutes, days}: WorkingTime): string =>
  t('approvals.working', {duration: formatDuration(minutes), count: days});
