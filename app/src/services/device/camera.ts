import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {localFailure} from 'lib/failure';
import {requestPermission} from './permissions';
import {PHOTO_QUALITY, PHOTO_SIDE_PX} from './photoSize';

export type PhotoSource = 'camera' | 'library';

/** The temporary address of a new, scaled photo, or null if the user backed out. */
export async function capturePhoto(source: PhotoSource): Promise<string | null> {
  if (source === 'camera' && (await requestPermission('camera')) !== 'granted') {
    throw localFailure('camera');
  }
  const result = await (source === 'camera' ? launchCamera : launchImageLibrary)({
    mediaType: 'photo',
    maxWidth: PHOTO_SIDE_PX,
    maxHeight: PHOTO_SIDE_PX,
    // Below 1, even a small photo is encoded anew, which drops its EXIF and so where it was taken.
    quality: PHOTO_QUALITY,
    assetRepresentationMode: 'compatible',
  });
  if (result.errorCode) {
    throw localFailure('camera');
  }
  return result.assets?.[0]?.uri ?? null;
}
