import {useEffect, useState, type ReactNode} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useRecorder, type Recorded} from 'services/audio/useRecorder';
import {openAppSettings, requestPermission} from 'services/device/permissions';
import {colors, radius, space} from 'theme';
import {Button} from '../Button';
import {Icon} from '../Icon';
import {Notice} from '../Notice';
import {Stack} from '../Stack';
import {Text} from '../Text';
import {formatClock} from './clock';

interface Props {
  /** `hold` records while the button is down; `tap` from one tap to the next. */
  mode: 'hold' | 'tap';
  maxSec: number;
  /** Says what is missing, in place of the hint, and disables the button. */
  blocker?: string;
  onRecorded(recorded: Recorded): unknown;
}

/** A thumb wanders while its owner talks. */
const WANDER = space(30);

function RecordButton({mode, maxSec, blocker, onRecorded}: Props): ReactNode {
  const {t} = useTranslation();
  const {phase, elapsedSec, start, finish} = useRecorder(maxSec, onRecorded);
  const isRecording = phase === 'recording';
  const label = t(`talk.audio.${mode}.${isRecording ? 'finish' : 'start'}`);
  const gesture =
    mode === 'hold'
      ? // Handling the long press keeps a phone's browser from opening its menu.
        {onPressIn: start, onPressOut: finish, onLongPress() {}, pressRetentionOffset: WANDER}
      : {onPress: phase === 'idle' ? start : finish};
  const status = {
    idle: blocker ?? t('talk.audio.limit', {limit: formatClock(maxSec)}),
    starting: t('talk.audio.starting'),
    recording: t('talk.audio.recording', {
      time: formatClock(elapsedSec),
      limit: formatClock(maxSec),
    }),
    saving: t('talk.audio.saving'),
  }[phase];
  const disabled = Boolean(blocker) && phase === 'idle';
  return (
    <Stack>
      <Text centered bold={isRecording} ink={isRecording ? 'bad' : 'muted'}>
        {status}
      </Text>
      <Pressable
        role="button"
        aria-label={label}
        disabled={disabled}
        {...gesture}
        style={({pressed}) => [
          styles.button,
          isRecording ? styles.recording : (pressed || disabled) && styles.faded,
        ]}>
        <Icon
          name={isRecording && mode === 'tap' ? 'stop' : 'microphone'}
          size={28}
          color={colors.onAction}
        />
        <Text bold size="heading" selectable={false} style={styles.label}>
          {label}
        </Text>
      </Pressable>
    </Stack>
  );
}

/** The record button or, without the microphone permission, a prompt in its place. */
export function VoiceRecorder(props: Props): ReactNode {
  const {t} = useTranslation();
  const [permission, setPermission] = useState<'granted' | 'denied'>();
  const ask = (): void => {
    requestPermission('microphone').then(setPermission, () => setPermission('denied'));
  };
  useEffect(ask, []);

  if (permission !== 'denied') {
    return (
      <RecordButton {...props} blocker={permission ? props.blocker : t('talk.audio.asking')} />
    );
  }
  return (
    <Stack>
      <Notice
        tone="warn"
        icon="microphone-off"
        text={t(openAppSettings ? 'talk.audio.denied' : 'talk.audio.deniedInBrowser')}
      />
      <Stack row>
        <Button grow kind="outlined" label={t('talk.audio.checkAgain')} onPress={ask} />
        {openAppSettings && (
          <Button grow label={t('common.openSettings')} onPress={openAppSettings} />
        )}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: space(16),
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space(2),
    paddingHorizontal: space(3),
    borderRadius: radius.small,
    backgroundColor: colors.action,
  },
  recording: {backgroundColor: colors.tones.bad.ink},
  faded: {opacity: 0.55},
  label: {color: colors.onAction},
});
