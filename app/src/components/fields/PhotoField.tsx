import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useAction} from 'lib/useAction';
import {keepFile} from 'services/api/media';
import {capturePhoto, type PhotoSource} from 'services/device/camera';
import {Button} from '../Button';
import {Photo} from '../Photo';
import {Stack} from '../Stack';
import type {FieldProps} from './field';
import {FieldFrame} from './FieldFrame';

interface ButtonsProps {
  /** Only a photo taken now, as evidence of a visit. */
  cameraOnly?: boolean;
  /** Gets the name of a kept file, which is uploaded when the form is sent. */
  onPhoto(kept: string): void;
}

export function PhotoButtons({cameraOnly, onPhoto}: ButtonsProps): ReactNode {
  const {t} = useTranslation();
  const add = useAction(async (source: PhotoSource) => {
    const uri = await capturePhoto(source);
    if (uri) {
      onPhoto(await keepFile(uri, 'jpg'));
    }
  });
  return (
    <Stack row>
      <Button
        grow
        kind="outlined"
        icon="camera-outline"
        label={t('common.photo.take')}
        onPress={() => add.run('camera')}
      />
      {!cameraOnly && (
        <Button
          grow
          kind="outlined"
          icon="image-outline"
          label={t('common.photo.pick')}
          onPress={() => add.run('library')}
        />
      )}
    </Stack>
  );
}

export function PhotoField({
  value,
  onChange,
  cameraOnly,
  ...frame
}: FieldProps<string | null> & Pick<ButtonsProps, 'cameraOnly'>): ReactNode {
  const {t} = useTranslation();
  return (
    <FieldFrame {...frame}>
      {value ? (
        <>
          <Photo url={value} />
          <Button
            kind="plain"
            danger
            label={t('common.photo.remove')}
            onPress={() => onChange(null)}
          />
        </>
      ) : (
        <PhotoButtons cameraOnly={cameraOnly} onPhoto={onChange} />
      )}
    </FieldFrame>
  );
}
