import type * as Phone from './camera';
import {chooseFile} from './fileInput.web';
import {PHOTO_QUALITY, PHOTO_SIDE_PX} from './photoSize';

export const capturePhoto: typeof Phone.capturePhoto = async source => {
  const file = await chooseFile('image/*', source === 'camera' ? 'environment' : undefined);
  if (!file) {
    return null;
  }
  // Drawing it anew also drops the EXIF data, with its position.
  const image = await createImageBitmap(file);
  const scale = Math.min(1, PHOTO_SIDE_PX / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(
    Math.ceil(image.width * scale),
    Math.ceil(image.height * scale),
  );
  const pen = canvas.getContext('2d');
  if (pen) {
    pen.fillStyle = 'white';
    pen.fillRect(0, 0, canvas.width, canvas.height);
    pen.drawImage(image, 0, 0, canvas.width, canvas.height);
  }
  return URL.createObjectURL(
    await canvas.convertToBlob({type: 'image/jpeg', quality: PHOTO_QUALITY}),
  );
};
