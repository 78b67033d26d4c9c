import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Day, Ledger} from '@workplace/core/attendance';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Row} from 'components/Row';
import {Text} from 'components/Text';
import {formatDuration, formatMoment} from 'lib/format';
import {nameIn} from 'services/attendance/ledger';
import {absenceInWords} from '../words';
import type {Adjustable} from './AdjustSheet';

/** The approved leave and trips that touch a day. */
export function CoversCard({
  day,
  ledger,
  onChange,
}: Adjustable & {day: Day; ledger: Ledger}): ReactNode {
  const {t} = useTranslation();
  const zone = day.workDate.timeZone;
  return (
    day.covers.length > 0 && (
      <Card flush title={t('punching.day.covers')}>
        {day.covers.map(({absence, minutes, setAside}) => {
          const subject = absenceInWords(absence, t);
          return (
            <Row
              key={absence.id}
              title={subject}
              detail={t('punching.day.approver', {name: nameIn(ledger, absence.approverId)})}
              date={`${formatMoment(absence.start, zone)} – ${formatMoment(absence.end, zone)}`}
              actions={
                onChange &&
                !setAside && (
                  <Button
                    kind="plain"
                    label={t('punching.admin.actions.setAsideLeave')}
                    onPress={() => onChange({kind: 'setAsideLeave', target: absence.id, subject})}
                  />
                )
              }>
              {(setAside || minutes > 0) && (
                <Text>
                  {setAside
                    ? t('punching.day.coverSetAside')
                    : t('punching.day.covered', {time: formatDuration(minutes)})}
                </Text>
              )}
            </Row>
          );
        })}
      </Card>
    )
  );
}
