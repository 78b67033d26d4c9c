import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {FIGURE_NAMES, shareOf, isDuration, totalsOf, type Figure} from '@workplace/core/attendance';
import {Row} from 'components/Row';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {ListScreen} from 'layouts/ListScreen';
import {formatDay, formatDuration, formatList} from 'lib/format';
import type {ScreenProps} from 'lib/navigation';
import {DayChips} from 'screens/attendance/components/DayChips';
import {useDays} from 'services/attendance/ledger';
import {space} from 'theme';
import {figureLabel, formatFigure, nameIn} from './figures';
import {formatRange, useLinkedRange} from './period';

/** Beside a day that adds one to a count, the minutes say more than a 1. */
const BESIDE: Partial<Record<Figure, Figure>> = {
  dueDays: 'expectedMin',
  attendedDays: 'workedMin',
  fieldDays: 'workedMin',
  lateCount: 'lateMin',
  earlyCount: 'earlyMin',
};

/** The days that make up one person's figure. */
export function FigureDays({route: {params}, navigation}: ScreenProps<'FigureDays'>): ReactNode {
  const {t} = useTranslation();
  const {userId} = params;
  const figure = FIGURE_NAMES.includes(params.figure) ? params.figure : 'workedMin';
  const beside = BESIDE[figure] ?? figure;
  const range = useLinkedRange(params);
  const {data, query} = useDays(userId, range);
  return (
    <ListScreen
      title={figureLabel(figure)}
      query={query}
      header={
        data && (
          <Stack gap={0} style={styles.total}>
            <Text centered bold size="figure">
              {formatFigure(figure, totalsOf(data.days)[figure])}
            </Text>
            <Text centered ink="muted">
              {formatList([nameIn(data) ?? '', formatRange(range)])}
            </Text>
          </Stack>
        )
      }
      items={data?.days.filter(day => shareOf(day, figure) > 0)}
      keyOf={day => day.date}
      empty={{
        icon: 'calendar-blank-outline',
        title: t('statistics.behind.none'),
        hint: t('statistics.behind.hint'),
      }}
      renderItem={day => (
        <Row
          title={formatDay(day.date)}
          trailing={isDuration(beside) && <Text bold>{formatDuration(shareOf(day, beside))}</Text>}
          onPress={() => navigation.push('Day', {date: day.date, userId})}>
          <DayChips day={day} />
        </Row>
      )}
    />
  );
}

const styles = StyleSheet.create({
  total: {padding: space(4)},
});
