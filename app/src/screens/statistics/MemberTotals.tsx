import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {monthOf} from '@workplace/core/time';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Screen} from 'layouts/Screen';
import type {ScreenProps} from 'lib/navigation';
import {useDays} from 'services/attendance/ledger';
import {TotalsTiles} from './components/TotalsTiles';
import {nameIn} from './figures';
import {formatRange, useLinkedRange} from './period';

/** One row of the team table, for a period that is not a calendar month. */
export function MemberTotals({
  route: {params},
  navigation,
}: ScreenProps<'MemberTotals'>): ReactNode {
  const {t} = useTranslation();
  const {userId} = params;
  const range = useLinkedRange(params);
  const {data, query} = useDays(userId, range);
  return (
    <Screen title={nameIn(data) ?? t('statistics.totals')} query={query}>
      {data && (
        <>
          <Card flush title={formatRange(range)}>
            <TotalsTiles userId={userId} range={range} days={data.days} />
          </Card>
          <Button
            kind="outlined"
            icon="calendar-month-outline"
            label={t('statistics.openCalendar')}
            onPress={() =>
              navigation.push('MemberAttendance', {userId, month: monthOf(range.from)})
            }
          />
        </>
      )}
    </Screen>
  );
}
