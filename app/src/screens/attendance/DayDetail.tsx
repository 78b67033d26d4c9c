import type {ReactNode} from 'react';
import {Screen} from 'layouts/Screen';
import {formatDay} from 'lib/format';
import type {ScreenProps} from 'lib/navigation';
import {useDays} from 'services/attendance/ledger';
import {useMe} from 'store';
import {DayChips} from './components/DayChips';

export function DayDetail({route}: ScreenProps<'Day'>): ReactNode {
  const me = useMe();
  const {date, userId = me.id} = route.params;
  const {data, query} = useDays(userId, {from: date, to: date});
  const day = data?.days[0];
  return (
    <Screen title={formatDay(date)} query={query}>
      {day && <DayChips day={day} />}
    </Screen>
  );
}
