import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  dailyAverage,
  FIGURE_NAMES,
  totalsOf,
  type Day,
  type Figure,
} from '@workplace/core/attendance';
import type {DateRange} from '@workplace/core/time';
import {formatDuration} from 'lib/format';
import {useScreens} from 'lib/navigation';
import {FIGURE_TONES, figureLabel, formatFigure} from '../figures';
import {Tiles, type Tile} from './Tiles';

/** These show even at zero; the rest only when there is something to say. */
const LEADING = {
  everyday: ['attendedDays', 'workedMin'],
  brief: ['attendedDays', 'workedMin', 'expectedMin'],
  full: [
    'attendedDays',
    'dueDays',
    'absentDays',
    'workedMin',
    'expectedMin',
    'overtimeMin',
    'lateCount',
    'earlyCount',
    'missingCount',
  ],
} satisfies Record<string, Figure[]>;

/** The week leaves the finer figures to the month. */
const BRIEF: Figure[] = [
  'lateCount',
  'earlyCount',
  'absentDays',
  'missingCount',
  'leaveMin',
  'tripMin',
  'overtimeMin',
];

interface Props {
  userId: string;
  range: DateRange;
  days: readonly Day[];
  brief?: boolean;
}

export function TotalsTiles({userId, range: {from, to}, days, brief}: Props): ReactNode {
  const {t} = useTranslation();
  const screens = useScreens();
  const totals = totalsOf(days);
  const everyday = days.every(day => day.workDate.shift === null);
  const leading: Figure[] = LEADING[everyday ? 'everyday' : brief ? 'brief' : 'full'];
  const others = (brief ? BRIEF : FIGURE_NAMES).filter(
    figure => totals[figure] > 0 && !leading.includes(figure),
  );
  const tileOf = (figure: Figure): Tile => ({
    label: figureLabel(figure),
    value: formatFigure(figure, totals[figure]),
    ink: totals[figure] > 0 ? FIGURE_TONES[figure] : 'muted',
    onPress: () => screens.push('FigureDays', {userId, figure, from, to}),
  });
  const average: Tile = {
    ...tileOf('workedMin'),
    label: t('statistics.average'),
    value: formatDuration(dailyAverage(days)),
  };
  return (
    <Tiles
      tiles={[...leading.map(tileOf), ...(everyday ? [average] : []), ...others.map(tileOf)]}
    />
  );
}
