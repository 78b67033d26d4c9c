import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {VictoryAxis, VictoryBar, VictoryStack} from 'victory-native';
import {shareOf, HOUR_PARTS, splitHours, type Day, type HourPart} from '@workplace/core/attendance';
import {weekdayOf} from '@workplace/core/time';
import {Tap} from 'components/Tap';
import {Text} from 'components/Text';
import {formatDay, formatList, formatWeekday} from 'lib/format';
import {colors, space} from 'theme';
import {describeFigure, figureLabel, formatHours} from '../figures';
import {Legend, type Key} from './Legend';
import {Plot} from './Plot';

const HEIGHT = space(36);
const BAR = space(5);
const PART_COLORS: Record<HourPart, string> = {
  work: colors.action,
  overtime: colors.header,
  away: colors.tones.info.ink,
};
const EXPECTED = {data: {fill: colors.ground, stroke: colors.outline, strokeWidth: 1}};
const BASELINE = {axis: {stroke: colors.line}};
const SPOKEN = ['expectedMin', 'overtimeMin', 'leaveMin', 'tripMin'] as const;

const describeHours = (day: Day): string =>
  formatList([
    describeFigure('workedMin', day.workedMin),
    ...SPOKEN.filter(figure => shareOf(day, figure) > 0).map(figure =>
      describeFigure(figure, shareOf(day, figure)),
    ),
  ]);

interface Props {
  days: readonly Day[];
  onOpen(date: string): void;
}

/** Stacked bars inside an outline of the expected hours. Each day's whole column is a button. */
export function HoursChart({days, onOpen}: Props): ReactNode {
  const {t} = useTranslation();
  const splits = days.map(splitHours);
  const tallest = Math.max(
    60,
    ...days.map(day => day.expectedMin),
    ...splits.map(({work, overtime, away}) => work + overtime + away),
  );
  const hasShifts = days.some(day => day.workDate.shift !== null);
  const keys = HOUR_PARTS.map((part): Key => ({
    label: t(`statistics.week.${part}`),
    icon: 'square',
    color: PART_COLORS[part],
  }));
  const outline: Key = {
    label: figureLabel('expectedMin'),
    icon: 'square-outline',
    color: colors.outline,
  };
  return (
    <>
      <View>
        <View style={styles.plot}>
          <Plot
            height={HEIGHT}
            padding={1}
            domain={{x: [-0.5, days.length - 0.5], y: [0, tallest * 1.05]}}>
            <VictoryAxis style={BASELINE} tickFormat={() => ''} />
            <VictoryBar
              barWidth={BAR + space(2)}
              style={EXPECTED}
              data={days.map((day, x) => ({x, y: day.expectedMin})).filter(({y}) => y > 0)}
            />
            <VictoryStack colorScale={HOUR_PARTS.map(part => PART_COLORS[part])}>
              {HOUR_PARTS.map(part => (
                <VictoryBar
                  key={part}
                  barWidth={BAR}
                  data={splits.map((split, x) => ({x, y: split[part]}))}
                />
              ))}
            </VictoryStack>
          </Plot>
        </View>
        <View style={styles.columns}>
          {days.map(day => (
            <View key={day.date} style={styles.column}>
              <Text aria-hidden centered size="small" ink="muted">
                {formatWeekday(weekdayOf(day.date))}
              </Text>
              <Text aria-hidden centered bold size="small">
                {day.workedMin > 0 ? formatHours(day.workedMin) : '–'}
              </Text>
              <Tap
                aria-label={t('statistics.week.bar', {
                  day: formatDay(day.date),
                  figures: describeHours(day),
                })}
                onPress={() => onOpen(day.date)}
                style={StyleSheet.absoluteFill}
              />
            </View>
          ))}
        </View>
      </View>
      {hasShifts && <Legend keys={[...keys, outline]} />}
    </>
  );
}

const styles = StyleSheet.create({
  plot: {position: 'absolute', top: 0, left: 0, right: 0},
  columns: {flexDirection: 'row'},
  column: {flex: 1, paddingTop: HEIGHT + space(1), paddingBottom: space(1)},
});
