import type * as Phone from './documents';
import {chooseFile} from './fileInput.web';

export const chooseDocument: typeof Phone.chooseDocument = async extensions => {
  const file = await chooseFile(extensions.map(extension => `.${extension}`).join());
  return file && {name: file.name, uri: URL.createObjectURL(file)};
};
