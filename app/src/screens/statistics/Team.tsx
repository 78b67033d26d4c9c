import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ReviewFlag} from '@workplace/core/attendance';
import {addMonths, monthOf, monthRange} from '@workplace/core/time';
import {Tabs} from 'components/Tabs';
import type {FrameProps} from 'layouts/Frame';
import type {ScreenProps} from 'lib/navigation';
import {useMe} from 'store';
import {AttendanceExport} from './components/AttendanceExport';
import {periodAround, useToday} from './period';
import {UNARRANGED} from './team/arrangement';
import {ClosingTab} from './team/ClosingTab';
import {FlaggedTab} from './team/FlaggedTab';
import {PeriodBar} from './team/PeriodBar';
import {TableTab} from './team/TableTab';
import {TodayTab} from './team/TodayTab';
import {TrendTab} from './team/TrendTab';

const TABS = ['today', 'table', 'trend', 'flagged', 'closing'] as const;
type Tab = (typeof TABS)[number];

/** The period and filters are kept here, so that they outlast a change of tab. */
export function Team({navigation, route}: ScreenProps<'Team'>): ReactNode {
  const {t} = useTranslation();
  const isAdmin = useMe().role === 'admin';
  const today = useToday();
  const [period, setPeriod] = useState(() => periodAround('month', today));
  const [arrangement, setArrangement] = useState(UNARRANGED);
  const [flag, setFlag] = useState<ReviewFlag>();
  const [month, setMonth] = useState(() => addMonths(monthOf(today), -1));
  const [exporting, setExporting] = useState(false);

  const tabs = TABS.filter(one => isAdmin || one !== 'closing');
  const tab = tabs.find(one => one === route.params?.tab) ?? 'today';
  const setTab = (chosen: Tab): void => navigation.setParams({tab: chosen});
  const frame: FrameProps = {
    title: t('statistics.team'),
    actions: [
      {
        icon: 'email-arrow-right-outline',
        label: t('common.export.title'),
        onPress: () => setExporting(true),
      },
    ],
    top: (
      <Tabs<Tab>
        options={tabs.map(value => ({value, label: t(`statistics.tabs.${value}`)}))}
        value={tab}
        onChange={setTab}
      />
    ),
  };
  const overPeriod = {
    frame,
    range: period,
    periodBar: <PeriodBar period={period} onChange={setPeriod} />,
  };
  const reviewMonth = (on: Tab): void => {
    setPeriod({unit: 'month', ...monthRange(month)});
    setTab(on);
  };

  return (
    <>
      {tab === 'today' && <TodayTab frame={frame} />}
      {tab === 'table' && (
        <TableTab {...overPeriod} arrangement={arrangement} onArrange={setArrangement} />
      )}
      {tab === 'trend' && <TrendTab {...overPeriod} />}
      {tab === 'flagged' && <FlaggedTab {...overPeriod} flag={flag} onFlag={setFlag} />}
      {tab === 'closing' && (
        <ClosingTab
          frame={frame}
          month={month}
          onMonth={setMonth}
          onExport={() => setExporting(true)}
          onReview={figure => {
            setArrangement({...UNARRANGED, only: figure, sortBy: figure, descending: true});
            reviewMonth('table');
          }}
          onReviewHeld={() => {
            setFlag('afterClose');
            reviewMonth('flagged');
          }}
        />
      )}
      {exporting && (
        <AttendanceExport
          range={tab === 'closing' ? monthRange(month) : period}
          onClose={() => setExporting(false)}
        />
      )}
    </>
  );
}
