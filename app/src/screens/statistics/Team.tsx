import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {month as monthSchema} from '@workplace/core';
import {addMonths, monthOf, monthRange} from '@workplace/core/time';
import {Tabs} from 'components/Tabs';
import type {FrameProps} from 'layouts/Frame';
import type {ScreenProps} from 'lib/navigation';
import type {FlagFilter} from 'services/statistics';
import {useMe} from 'store';
import {AttendanceExport} from './components/AttendanceExport';
import {periodOf, useLinkedRange, useToday} from './period';
import {UNARRANGED} from './team/arrangement';
import {ClosingTab} from './team/ClosingTab';
import {FlaggedTab} from './team/FlaggedTab';
import {PeriodBar} from './team/PeriodBar';
import {TableTab} from './team/TableTab';
import {TodayTab} from './team/TodayTab';
import {TrendTab} from './team/TrendTab';

const TABS = ['today', 'table', 'trend', 'flagged', 'closing'] as const;
type Tab = (typeof TABS)[number];

/** The tab and its period live in the link. The filters are kept here, to outlast a change of tab. */
export function Team({navigation, route}: ScreenProps<'Team'>): ReactNode {
  const {t} = useTranslation();
  const isAdmin = useMe().role === 'admin';
  const today = useToday();
  const period = periodOf(useLinkedRange(route.params));
  const month = monthSchema.safeParse(route.params?.month).data ?? addMonths(monthOf(today), -1);
  const [arrangement, setArrangement] = useState(UNARRANGED);
  const [filter, setFilter] = useState<FlagFilter>({review: 'open'});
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
    periodBar: (
      <PeriodBar period={period} onChange={({from, to}) => navigation.setParams({from, to})} />
    ),
  };
  const reviewMonth = (on: Tab): void => navigation.setParams({tab: on, ...monthRange(month)});

  return (
    <>
      {tab === 'today' && <TodayTab frame={frame} />}
      {tab === 'table' && (
        <TableTab {...overPeriod} arrangement={arrangement} onArrange={setArrangement} />
      )}
      {tab === 'trend' && <TrendTab {...overPeriod} />}
      {tab === 'flagged' && <FlaggedTab {...overPeriod} filter={filter} onFilter={setFilter} />}
      {tab === 'closing' && (
        <ClosingTab
          frame={frame}
          month={month}
          onMonth={chosen => navigation.setParams({month: chosen})}
          onExport={() => setExporting(true)}
          onReview={figure => {
            setArrangement({...UNARRANGED, only: figure, sortBy: figure, descending: true});
            reviewMonth('table');
          }}
          onReviewFlagged={flag => {
            setFilter({review: 'open', flag});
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
