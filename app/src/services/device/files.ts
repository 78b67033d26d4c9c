import * as fs from '@dr.pogodin/react-native-fs';

/** `kept` holds files that wait for upload. `cache` holds what the server could send again. */
export type Shelf = 'kept' | 'cache';

const folderOf = (shelf: Shelf): string =>
  `${shelf === 'kept' ? fs.DocumentDirectoryPath : fs.CachesDirectoryPath}/workplace`;

// Only names are stored: iOS moves the app's folders on every update.
const pathOf = (shelf: Shelf, name: string): string => `${folderOf(shelf)}/${name}`;

async function existing(shelf: Shelf, name: string): Promise<string | null> {
  return (await fs.exists(pathOf(shelf, name))) ? pathOf(shelf, name) : null;
}

async function put(
  shelf: Shelf,
  name: string,
  write: (path: string) => Promise<void>,
): Promise<void> {
  await fs.mkdir(folderOf(shelf));
  await write(pathOf(shelf, name));
}

/** Copies a temporary file, such as the camera's, from its `file://` or (in a browser) `blob:` address. */
export const copyIn = (shelf: Shelf, name: string, uri: string): Promise<void> =>
  put(shelf, name, path => fs.copyFile(decodeURIComponent(uri.replace(/^file:\/\//, '')), path));

export async function writeBlob(shelf: Shelf, name: string, blob: Blob): Promise<void> {
  const dataUrl = await new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
  await put(shelf, name, path =>
    fs.writeFile(path, dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64'),
  );
}

export const writeText = (shelf: Shelf, name: string, text: string): Promise<void> =>
  put(shelf, name, path => fs.writeFile(path, text));

export async function readText(shelf: Shelf, name: string): Promise<string | null> {
  const path = await existing(shelf, name);
  return path && fs.readFile(path);
}

/** An address that an image or a player can open, or null if the file is gone. */
export async function uriOf(shelf: Shelf, name: string): Promise<string | null> {
  const path = await existing(shelf, name);
  return path && `file://${path}`;
}

/** A form that holds the file as `file`, or null if it is gone. */
export async function formWith(shelf: Shelf, name: string): Promise<FormData | null> {
  const uri = await uriOf(shelf, name);
  if (!uri) {
    return null;
  }
  const form = new FormData();
  form.append('file', {uri, name, type: 'application/octet-stream'} as unknown as Blob);
  return form;
}

export async function namesOn(shelf: Shelf): Promise<string[]> {
  return (await fs.exists(folderOf(shelf))) ? fs.readdir(folderOf(shelf)) : [];
}

export const removeFile = (shelf: Shelf, name: string): Promise<void> =>
  fs.unlink(pathOf(shelf, name));
