import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {lastPunchOf, workedSoFar} from '@workplace/core/attendance';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {formatDuration, formatSeconds} from 'lib/format';
import type {Today} from 'services/attendance/today';
import {PendingChip} from './PunchChips';

/** The running duration and the latest punch of the day. */
export function LastPunch({today: {book, day, now, known}}: {today: Today}): ReactNode {
  const {t} = useTranslation();
  const last = lastPunchOf(day)?.punch;
  if (!last) {
    return null;
  }
  return (
    <Stack gap={0.5}>
      {known && (
        <Text bold size="heading" ink="action">
          {t('punching.worked', {time: formatDuration(workedSoFar(book, day, now))})}
        </Text>
      )}
      <Stack row wrap>
        <Text ink="muted">
          {t(`punching.last.${last.kind}`, {at: formatSeconds(last.at, day.workDate.timeZone)})}
        </Text>
        {last.record.syncState === 'pending' && <PendingChip />}
      </Stack>
    </Stack>
  );
}
