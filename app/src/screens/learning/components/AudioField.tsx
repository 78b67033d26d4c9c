import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AudioPlayer} from 'components/audio/AudioPlayer';
import {RecordSheet} from 'components/audio/RecordSheet';
import {Button} from 'components/Button';
import type {FieldProps} from 'components/fields/field';
import {FieldFrame} from 'components/fields/FieldFrame';
import {Stack} from 'components/Stack';
import {showToast} from 'lib/toast';
import {useAction} from 'lib/useAction';
import {keepFile} from 'services/api/media';
import {chooseDocument} from 'services/device/documents';

/** What iOS, Android and browsers all play. */
const EXTENSIONS = ['mp3', 'm4a', 'wav'];

export function AudioField({value, onChange, ...frame}: FieldProps<string | null>): ReactNode {
  const {t} = useTranslation();
  const [recording, setRecording] = useState(false);
  const choose = useAction(async () => {
    const file = await chooseDocument(EXTENSIONS);
    const extension = EXTENSIONS.find(one => file?.name.toLowerCase().endsWith(`.${one}`));
    if (file && extension) {
      onChange(await keepFile(file.uri, extension));
    } else if (file) {
      showToast(t('learning.form.audioHint'));
    }
  });
  return (
    <FieldFrame {...frame} hint={value ? undefined : t('learning.form.audioHint')}>
      {value ? (
        <>
          <AudioPlayer url={value} name={t('learning.audio')} />
          <Button
            kind="plain"
            danger
            label={t('learning.form.removeAudio')}
            onPress={() => onChange(null)}
          />
        </>
      ) : (
        <Stack row>
          <Button
            grow
            kind="outlined"
            icon="microphone-outline"
            label={t('talk.audio.record')}
            onPress={() => setRecording(true)}
          />
          <Button
            grow
            kind="outlined"
            icon="file-music-outline"
            label={t('learning.form.chooseAudio')}
            onPress={choose.run}
          />
        </Stack>
      )}
      {recording && (
        <RecordSheet onRecorded={({kept}) => onChange(kept)} onClose={() => setRecording(false)} />
      )}
    </FieldFrame>
  );
}
