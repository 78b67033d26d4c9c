import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import type {JudgedPunch, LedgerPunch, PunchKind, Reason} from '@workplace/core/attendance';
import {Chip} from 'components/Chip';
import type {IconName} from 'components/Icon';
import {Stack} from 'components/Stack';
import {reasonInBrief} from '../words';
import {EXCEPTION_TONES} from './DayChips';

export const KIND_ICONS: Record<PunchKind, IconName> = {
  in: 'login',
  out: 'logout',
  field: 'map-marker-plus-outline',
};

export function ReasonChips({reasons}: {reasons: readonly Reason[]}): ReactNode {
  const {t} = useTranslation();
  return reasons.map(reason => (
    <Chip
      key={reason.exception}
      tone={EXCEPTION_TONES[reason.exception]}
      label={reasonInBrief(reason, t)}
    />
  ));
}

export function PendingChip(): ReactNode {
  const {t} = useTranslation();
  return <Chip tone="info" icon="cloud-upload-outline" label={t('common.queue.pending')} />;
}

interface Props {
  judged: JudgedPunch<LedgerPunch>;
  reasons: readonly Reason[];
  centered?: boolean;
}

/** What a punch brought on its day, whether it has reached the server, and its flags. */
export function PunchChips({judged, reasons, centered}: Props): ReactNode {
  const {t} = useTranslation();
  const {flags, syncState} = judged.punch.record;
  const pending = syncState === 'pending';
  return (
    (pending || reasons.length + flags.length > 0) && (
      <Stack row wrap gap={1} style={centered && styles.centered}>
        <ReasonChips reasons={reasons} />
        {pending && <PendingChip />}
        {flags.map(flag => (
          <Chip key={flag} icon="flag-outline" label={t(`punching.flags.${flag}`)} />
        ))}
      </Stack>
    )
  );
}

const styles = StyleSheet.create({
  centered: {justifyContent: 'center'},
});
