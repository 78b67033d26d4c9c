import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Awaiting} from 'components/Awaiting';
import {Card} from 'components/Card';
import {PeriodSwitcher} from 'components/PeriodSwitcher';
import {useDays} from 'services/attendance/ledger';
import {formatRange, periodAround, stepPeriod} from '../period';
import {HoursChart} from './HoursChart';
import {TotalsTiles} from './TotalsTiles';

interface Props {
  userId: string;
  /** A date in the week shown first. */
  date: string;
  onOpen(date: string): void;
}

export function WeekCard({userId, date, onOpen}: Props): ReactNode {
  const {t} = useTranslation();
  const [week, setWeek] = useState(() => periodAround('week', date));
  const {data, query} = useDays(userId, week);
  return (
    <Card flush title={t('statistics.week.title')}>
      <PeriodSwitcher label={formatRange(week)} onStep={step => setWeek(stepPeriod(week, step))} />
      {data ? (
        <>
          <HoursChart days={data.days} onOpen={onOpen} />
          <TotalsTiles brief userId={userId} range={week} days={data.days} />
        </>
      ) : (
        <Awaiting query={query} />
      )}
    </Card>
  );
}
