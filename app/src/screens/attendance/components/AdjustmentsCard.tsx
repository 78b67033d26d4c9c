import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {TFunction} from 'i18next';
import type {Adjustment, Day, Exception, Ledger} from '@workplace/core/attendance';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Chip} from 'components/Chip';
import {Row} from 'components/Row';
import {Text} from 'components/Text';
import {formatMoment} from 'lib/format';
import {nameIn} from 'services/attendance/ledger';
import {absenceInWords, punchInWords} from '../words';
import type {Adjustable} from './AdjustSheet';

function adjustmentInWords(day: Day, {kind, target}: Adjustment, t: TFunction): string {
  if (kind === 'excuse') {
    return t('punching.day.excused', {what: t(`punching.exceptions.${target as Exception}`)});
  }
  const punch = day.punches.find(one => one.punch.id === target)?.punch;
  const absence = day.covers.find(one => one.absence.id === target)?.absence;
  const what = punch
    ? punchInWords(punch, day.workDate.timeZone, t)
    : absence && absenceInWords(absence, t);
  return what ? t('punching.day.setAside', {what}) : t('punching.admin.actions.setAsidePunch');
}

/** What admins did to a day: who, when and why, with what they undid. */
export function AdjustmentsCard({
  day,
  ledger,
  onChange,
}: Adjustable & {day: Day; ledger: Ledger}): ReactNode {
  const {t} = useTranslation();
  // A punch that was set aside may since have moved to the next work date, with a change of rule.
  const adjustments = ledger.adjustments
    .filter(one => one.date === day.date || day.punches.some(({punch}) => punch.id === one.target))
    .sort((a, b) => Date.parse(a.made.at) - Date.parse(b.made.at));
  const signed = ({
    by,
    at,
    reason,
  }: Adjustment['made']): Record<'name' | 'at' | 'reason', string> => ({
    name: nameIn(ledger, by),
    at: formatMoment(at, day.workDate.timeZone),
    reason,
  });
  return (
    adjustments.length > 0 && (
      <Card flush title={t('punching.day.adjustments')}>
        {adjustments.map(adjustment => {
          const {id, made, undone} = adjustment;
          const subject = adjustmentInWords(day, adjustment, t);
          return (
            <Row
              key={id}
              title={subject}
              bold={!undone}
              trailing={undone && <Chip label={t('punching.day.undone')} />}
              actions={
                onChange &&
                !undone && (
                  <Button
                    kind="plain"
                    label={t('punching.admin.actions.undo')}
                    onPress={() => onChange({kind: 'undo', target: id, subject})}
                  />
                )
              }>
              <Text ink="muted">{t('punching.day.signed', signed(made))}</Text>
              {undone && <Text ink="muted">{t('punching.day.undoneBy', signed(undone))}</Text>}
            </Row>
          );
        })}
      </Card>
    )
  );
}
