import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Recorded} from 'services/audio/useRecorder';
import {Sheet} from '../Sheet';
import {VoiceRecorder} from './VoiceRecorder';

/** The longest recording that still fits one upload when a browser makes it. */
const MAX_RECORDING_SEC = 300;

interface Props {
  onRecorded(recorded: Recorded): void;
  onClose(): void;
}

/** Records for a form. Closing it midway keeps what was said. */
export function RecordSheet({onRecorded, onClose}: Props): ReactNode {
  const {t} = useTranslation();
  return (
    <Sheet title={t('talk.audio.record')} onClose={onClose}>
      <VoiceRecorder
        mode="tap"
        maxSec={MAX_RECORDING_SEC}
        onRecorded={recorded => {
          onRecorded(recorded);
          onClose();
        }}
      />
    </Sheet>
  );
}
