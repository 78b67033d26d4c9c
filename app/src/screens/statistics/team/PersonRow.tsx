import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Figure} from '@workplace/core/attendance';
import {Avatar} from 'components/Avatar';
import {Chip} from 'components/Chip';
import {Row} from 'components/Row';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {formatDuration} from 'lib/format';
import {describeFigure, EXCEPTION_FIGURES, FIGURE_TONES} from '../figures';
import type {Arrangement, SearchableRow} from './arrangement';

interface Props {
  row: SearchableRow;
  arrangement: Arrangement;
  onPress(): void;
}

/** The table's row on a phone: exceptions, time away, and whatever figure it is sorted or filtered by. */
export function PersonRow({row, arrangement: {sortBy, only}, onPress}: Props): ReactNode {
  const {t} = useTranslation();
  const {totals} = row;
  const worked = formatDuration(totals.workedMin);
  const figures = [
    ...new Set([sortBy, only, ...EXCEPTION_FIGURES, 'leaveMin', 'tripMin'] as const),
  ].filter(
    (figure): figure is Figure => figure !== 'name' && figure !== null && totals[figure] > 0,
  );
  return (
    <Row
      title={row.name}
      detail={
        totals.dueDays > 0
          ? t('statistics.table.present', {
              present: totals.attendedDays,
              due: totals.dueDays,
              worked,
            })
          : t('statistics.table.presentEveryday', {count: totals.attendedDays, worked})
      }
      leading={<Avatar name={row.name} avatarUrl={row.avatarUrl} />}
      onPress={onPress}>
      {row.tellsApart && (
        <Text size="small" ink="muted" numberOfLines={1}>
          {row.tellsApart}
        </Text>
      )}
      <Stack row wrap gap={1}>
        {row.left && <Chip label={t('statistics.table.left')} />}
        {figures.map(figure => (
          <Chip
            key={figure}
            label={describeFigure(figure, totals[figure])}
            tone={FIGURE_TONES[figure]}
          />
        ))}
      </Stack>
    </Row>
  );
}
