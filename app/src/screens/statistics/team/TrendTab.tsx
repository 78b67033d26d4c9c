import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {G} from 'react-native-svg';
import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {VictoryAxis, VictoryBar, VictoryLine, VictoryScatter} from 'victory-native';
import {onTimeRate, type TrendPoint} from '@workplace/core/attendance';
import {Awaiting} from 'components/Awaiting';
import {Card} from 'components/Card';
import {Chip} from 'components/Chip';
import {EmptyState} from 'components/EmptyState';
import {Row} from 'components/Row';
import {Text} from 'components/Text';
import {Screen} from 'layouts/Screen';
import {formatDate, formatDay, formatDuration} from 'lib/format';
import {useTrend} from 'services/statistics';
import {colors, fontSize, space} from 'theme';
import {Plot} from '../components/Plot';
import type {PeriodTabProps} from './PeriodBar';

const TICK_LABELS = {
  fill: colors.muted,
  fontSize: fontSize.small,
  fontFamily: 'sans-serif',
  padding: space(1.5),
};
const ALONG = {axis: {stroke: colors.outline}, grid: {stroke: 'none'}, tickLabels: TICK_LABELS};
const UPWARD = {axis: {stroke: 'none'}, grid: {stroke: colors.line}, tickLabels: TICK_LABELS};
const PADDING = {top: space(3), right: space(5), bottom: space(7), left: space(12)};
const MOST_DATES_NAMED = 4;

interface Points {
  points: readonly TrendPoint[];
}

interface ChartProps extends Points {
  top: number;
  formatTick(value: number): string;
  /** Victory's marks, whose x is the index of a point. */
  marks: ReactNode[];
}

function DatedChart({points, top, formatTick, marks}: ChartProps): ReactNode {
  const every = Math.ceil(points.length / MOST_DATES_NAMED);
  return (
    <Plot
      height={space(44)}
      padding={PADDING}
      domain={{x: [-0.5, points.length - 0.5], y: [0, top]}}>
      <VictoryAxis
        dependentAxis
        crossAxis={false}
        axisValue={-0.5}
        tickCount={4}
        style={UPWARD}
        tickFormat={formatTick}
      />
      <VictoryAxis
        crossAxis={false}
        style={ALONG}
        tickValues={points.map((_, x) => x).filter(x => x % every === 0)}
        tickFormat={(x: number) => formatDate(points[x]?.date ?? '')}
      />
      {marks}
    </Plot>
  );
}

function OnTimeCard({points}: Points): ReactNode {
  const {t} = useTranslation();
  const overall = onTimeRate(points);
  const percent = (value: number): string => t('statistics.trend.percent', {value});
  const data = points.map((point, x) => ({x, y: onTimeRate([point])})).filter(({y}) => y !== null);
  return (
    overall !== null && (
      <Card
        title={t('statistics.trend.onTimeTitle')}
        aside={
          <Text bold size="title">
            {percent(overall)}
          </Text>
        }>
        <DatedChart
          points={points}
          top={100}
          formatTick={percent}
          marks={[
            <VictoryLine
              key="line"
              data={data}
              style={{data: {stroke: colors.action}}}
              groupComponent={<G />}
            />,
            <VictoryScatter key="dots" data={data} style={{data: {fill: colors.action}}} />,
          ]}
        />
        <Text size="small" ink="muted">
          {t('statistics.trend.onTimeHint')}
        </Text>
      </Card>
    )
  );
}

function HoursCard({points}: Points): ReactNode {
  const {t} = useTranslation();
  const total = points.reduce((sum, point) => sum + point.workedMin, 0);
  const data = points.map((point, x) => ({x, y: point.workedMin / 60}));
  return (
    <Card
      title={t('statistics.trend.hoursTitle')}
      aside={
        <Text bold size="title">
          {formatDuration(total)}
        </Text>
      }>
      <DatedChart
        points={points}
        top={Math.max(4, ...data.map(({y}) => y))}
        formatTick={String}
        marks={[
          <VictoryBar
            key="bars"
            data={data}
            barRatio={0.8}
            style={{data: {fill: colors.header}}}
          />,
        ]}
      />
    </Card>
  );
}

/** The charts' figures in words. */
function DayByDay({points}: Points): ReactNode {
  const {t} = useTranslation();
  return (
    <Card flush title={t('statistics.trend.byDay')}>
      {points
        .filter(point => point.attended > 0)
        .map(point => {
          const value = onTimeRate([point]);
          return (
            <Row
              key={point.date}
              title={formatDay(point.date)}
              detail={t('statistics.trend.day', {
                present: point.attended,
                late: point.late,
                worked: formatDuration(point.workedMin),
              })}
              trailing={
                value !== null && (
                  <Chip
                    label={t('statistics.trend.rate', {value})}
                    tone={point.late ? 'warn' : 'good'}
                  />
                )
              }
            />
          );
        })}
    </Card>
  );
}

export function TrendTab({frame, range, periodBar}: PeriodTabProps): ReactNode {
  const {t} = useTranslation();
  const query = useTrend(range, useIsFocused());
  const points = query.data?.points;
  return (
    <Screen {...frame} query={query}>
      <View style={styles.periodBar}>{periodBar}</View>
      {!points ? (
        <Awaiting query={query} />
      ) : points.some(point => point.attended > 0) ? (
        <>
          <OnTimeCard points={points} />
          <HoursCard points={points} />
          <DayByDay points={points} />
        </>
      ) : (
        <EmptyState
          icon="chart-line"
          title={t('statistics.trend.empty')}
          hint={t('statistics.table.emptyHint')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Stands where it does on the tabs that are lists, which have no padding.
  periodBar: {marginTop: -space(3), marginHorizontal: -space(3)},
});
