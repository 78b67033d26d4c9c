import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {forecast, type Correction} from '@workplace/core/attendance';
import {toIso} from '@workplace/core/time';
import {Button} from 'components/Button';
import {useScreens} from 'lib/navigation';
import {useApprovals} from 'services/approvals';
import type {Book} from 'services/attendance/ledger';

/** Opens a correction that is filled in, or the one that already waits for that punch of that date. */
export function CorrectionButton({
  book,
  date,
  kind,
  at,
}: Correction & {book: Book; date: string}): ReactNode {
  const {t} = useTranslation();
  const screens = useScreens();
  const waiting = useApprovals('mine').items?.find(
    ({type, state, fields}) =>
      type === 'correction' &&
      state === 'pending' &&
      fields.kind === kind &&
      fields.at &&
      forecast(book, kind, Date.parse(fields.at)).day.date === date,
  );
  return waiting ? (
    <Button
      kind="outlined"
      icon="timer-sand"
      label={t('punching.day.correcting')}
      onPress={() => screens.navigate('Approval', {id: waiting.id})}
    />
  ) : (
    <Button
      kind="outlined"
      label={t('punching.day.correct')}
      onPress={() => screens.navigate('NewApproval', {type: 'correction', kind, at: toIso(at)})}
    />
  );
}
