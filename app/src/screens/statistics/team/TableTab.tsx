import {useDeferredValue, useMemo, useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {FIGURE_NAMES, type Figure, type TeamRow} from '@workplace/core/attendance';
import {monthOf} from '@workplace/core/time';
import {Awaiting} from 'components/Awaiting';
import {Button} from 'components/Button';
import {EmptyState, type EmptyStateProps} from 'components/EmptyState';
import {SearchBox} from 'components/fields/SearchBox';
import {IconButton} from 'components/IconButton';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {Frame} from 'layouts/Frame';
import {ListScreen} from 'layouts/ListScreen';
import {formatList} from 'lib/format';
import {useScreens} from 'lib/navigation';
import {useWide} from 'lib/useWide';
import {useTeamRows} from 'services/statistics';
import {space} from 'theme';
import {figureLabel} from '../figures';
import {isWholeMonth} from '../period';
import {ArrangeSheet, type Arranging} from './ArrangeSheet';
import {arrange, byName, UNFILTERED} from './arrangement';
import type {PeriodTabProps} from './PeriodBar';
import {PersonRow} from './PersonRow';
import {WideTable} from './WideTable';

/** Their columns are left out while nobody has any. */
const OCCASIONAL: Figure[] = ['annualLeaveMin', 'sickLeaveMin', 'unpaidLeaveMin', 'otherLeaveMin'];

/** What pay is worked out from comes before the fold. */
const FIRST: Figure[] = [
  'dueDays',
  'attendedDays',
  'absentDays',
  'missingCount',
  'expectedMin',
  'workedMin',
  'overtimeMin',
  'shortMin',
  'leaveMin',
];

const figuresIn = (rows: readonly TeamRow[]): Figure[] =>
  [...new Set([...FIRST, ...FIGURE_NAMES])].filter(
    figure => !OCCASIONAL.includes(figure) || rows.some(row => row.totals[figure] > 0),
  );

const rulesIn = (rows: readonly TeamRow[]): TeamRow['rules'] => [
  ...new Map(rows.flatMap(row => row.rules).map(rule => [rule.id, rule])).values(),
];

export function TableTab({
  frame,
  range,
  periodBar,
  ...arranging
}: PeriodTabProps & Arranging): ReactNode {
  const {t, i18n} = useTranslation();
  const screens = useScreens();
  const wide = useWide();
  const {arrangement, onArrange} = arranging;
  const [sheetOpen, setSheetOpen] = useState(false);
  const query = useTeamRows(range, useIsFocused());
  const {data} = query;
  const all = useMemo(() => data && byName(data, i18n.language), [data, i18n.language]);
  const settled = useDeferredValue(arrangement);
  const rows = useMemo(() => all && arrange(all, settled), [all, settled]);
  const figures = useMemo(() => figuresIn(data ?? []), [data]);
  const rules = useMemo(() => rulesIn(data ?? []), [data]);

  const {from, to} = range;
  const openPerson = (userId: string): void =>
    isWholeMonth(range)
      ? screens.push('MemberAttendance', {userId, month: monthOf(from)})
      : screens.push('MemberTotals', {userId, from, to});

  const {only, ruleId} = arrangement;
  const summary = [
    rows && t('statistics.table.people', {count: rows.length}),
    only && figureLabel(only),
    rules.find(rule => rule.id === ruleId)?.name,
  ].flatMap(words => words || []);
  const clear = {
    label: t('statistics.table.clear'),
    onPress: () => onArrange({...arrangement, ...UNFILTERED}),
  };
  const empty: EmptyStateProps = data?.length
    ? {icon: 'magnify', title: t('common.noMatches'), action: clear}
    : {
        icon: 'account-group-outline',
        title: t('statistics.table.empty'),
        hint: t('statistics.table.emptyHint'),
      };

  const controls = (
    <>
      {periodBar}
      <Stack row gap={0} style={styles.search}>
        <Stack grow>
          <SearchBox
            value={arrangement.search}
            placeholder={t('statistics.table.search')}
            onChange={search => onArrange({...arrangement, search})}
          />
        </Stack>
        <IconButton
          icon="tune-variant"
          label={t('statistics.table.arrange')}
          onPress={() => setSheetOpen(true)}
        />
        {wide && (
          <IconButton
            icon="refresh"
            label={t('statistics.table.refresh')}
            onPress={() => query.refetch()}
          />
        )}
      </Stack>
      <Stack row style={styles.summary}>
        <Stack grow>
          <Text ink="muted" aria-live="polite">
            {formatList(summary)}
          </Text>
        </Stack>
        {only || ruleId ? <Button kind="plain" {...clear} /> : null}
        {wide && (
          <Text size="small" ink="muted">
            {t('statistics.table.units')}
          </Text>
        )}
      </Stack>
    </>
  );
  const sheet = sheetOpen && (
    <ArrangeSheet {...arranging} rules={rules} onClose={() => setSheetOpen(false)} />
  );

  if (wide) {
    return (
      <Frame {...frame} query={query}>
        {controls}
        {!rows && <Awaiting query={query} />}
        {rows?.length === 0 && <EmptyState {...empty} />}
        {rows?.length ? (
          <WideTable
            {...arranging}
            rows={rows}
            figures={figures}
            onPerson={openPerson}
            onFigure={(userId, figure) => screens.push('FigureDays', {userId, figure, from, to})}
          />
        ) : null}
        {sheet}
      </Frame>
    );
  }
  return (
    <ListScreen
      {...frame}
      query={query}
      header={controls}
      items={rows}
      keyOf={row => row.userId}
      renderItem={row => (
        <PersonRow row={row} arrangement={settled} onPress={() => openPerson(row.userId)} />
      )}
      empty={empty}>
      {sheet}
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  search: {paddingRight: space(2)},
  summary: {minHeight: space(8), paddingHorizontal: space(4)},
});
