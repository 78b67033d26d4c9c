import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {nextPunch} from '@workplace/core/attendance';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Text} from 'components/Text';
import {formatDay} from 'lib/format';
import {useScreens} from 'lib/navigation';
import {useToday} from 'services/attendance/today';
import {dutyInWords} from '../words';
import {DayChips} from './DayChips';
import {LastPunch} from './LastPunch';
import {KIND_ICONS} from './PunchChips';

/** Today's status for Home. Its button opens Check-in, whose main button is the same punch. */
export function PunchStatusCard(): ReactNode {
  const {t} = useTranslation();
  const screens = useScreens();
  const today = useToday();
  const {day, now, known, query} = today;
  const next = nextPunch(day, now);
  // Once the day's work is done, nothing here should look like a call to act.
  const called = day.openSince !== null || (!day.attended && (day.expected || !day.workDate.shift));
  return (
    <Card title={formatDay(day.date)}>
      {known && <DayChips day={day} />}
      <LastPunch today={today} />
      {!day.attended && (
        <Text ink="muted">
          {known
            ? dutyInWords(day, t)
            : t(query.isError ? 'punching.rule.unknown' : 'punching.rule.loading')}
        </Text>
      )}
      <Button
        kind={called ? 'main' : 'outlined'}
        icon={KIND_ICONS[next]}
        label={t(`punching.go.${next}`)}
        onPress={() => screens.navigate('CheckIn')}
      />
    </Card>
  );
}
