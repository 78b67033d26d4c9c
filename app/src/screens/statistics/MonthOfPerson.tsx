import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {month as monthSchema} from '@workplace/core';
import {addMonths, monthOf, monthRange} from '@workplace/core/time';
import {Awaiting} from 'components/Awaiting';
import {Card} from 'components/Card';
import {Notice} from 'components/Notice';
import {PeriodSwitcher} from 'components/PeriodSwitcher';
import {Screen} from 'layouts/Screen';
import {formatMonth} from 'lib/format';
import {useScreens, type ScreenProps} from 'lib/navigation';
import {useDays} from 'services/attendance/ledger';
import {useMe} from 'store';
import {AttendanceExport} from './components/AttendanceExport';
import {CalendarCard} from './components/CalendarCard';
import {MendingCard} from './components/MendingCard';
import {TotalsTiles} from './components/TotalsTiles';
import {WeekCard} from './components/WeekCard';
import {nameIn} from './figures';
import {focusOf, useToday} from './period';

interface Props {
  userId: string;
  /** The month that the link names. */
  linked: string | undefined;
  onMonth(month: string): void;
}

function MonthOfPerson({userId, linked, onMonth}: Props): ReactNode {
  const {t} = useTranslation();
  const screens = useScreens();
  const isOwn = useMe().id === userId;
  const today = useToday();
  const [exporting, setExporting] = useState(false);
  const month = monthSchema.safeParse(linked).data ?? monthOf(today);
  const range = monthRange(month);
  const {data, query} = useDays(userId, range);
  const openDay = (date: string): void => screens.push('Day', isOwn ? {date} : {date, userId});
  return (
    <Screen
      title={isOwn ? t('statistics.mine') : (nameIn(data) ?? t('statistics.team'))}
      query={query}
      actions={[
        isOwn && {
          icon: 'email-arrow-right-outline',
          label: t('common.export.title'),
          onPress: () => setExporting(true),
        },
      ]}>
      <PeriodSwitcher label={formatMonth(month)} onStep={step => onMonth(addMonths(month, step))} />
      {data ? (
        <>
          <CalendarCard month={month} days={data.days} onOpen={openDay} />
          {data.rulebook.closureOn(range.from) ? (
            <Notice icon="lock-outline" text={t('statistics.closedNotice')} />
          ) : (
            <MendingCard days={data.days} isOwn={isOwn} onOpen={openDay} />
          )}
          <Card flush title={t('statistics.monthTotals')}>
            <TotalsTiles userId={userId} range={range} days={data.days} />
          </Card>
          <WeekCard key={month} userId={userId} date={focusOf(range, today)} onOpen={openDay} />
        </>
      ) : (
        <Awaiting query={query} />
      )}
      {exporting && <AttendanceExport range={range} onClose={() => setExporting(false)} />}
    </Screen>
  );
}

export function MyAttendance({
  route: {params},
  navigation,
}: ScreenProps<'MyAttendance'>): ReactNode {
  return (
    <MonthOfPerson
      userId={useMe().id}
      linked={params?.month}
      onMonth={month => navigation.setParams({month})}
    />
  );
}

export function MemberAttendance({
  route: {params},
  navigation,
}: ScreenProps<'MemberAttendance'>): ReactNode {
  return (
    <MonthOfPerson
      userId={params.userId}
      linked={params.month}
      onMonth={month => navigation.setParams({month})}
    />
  );
}
