// services/device/files in memory. A "temporary file" is a data: address.
const shelves = {kept: new Map(), cache: new Map()};

export const writeBlob = async (shelf, name, blob) => shelves[shelf].set(name, blob);
export const writeText = writeBlob;
export const copyIn = async (shelf, name, uri) =>
  writeBlob(shelf, name, new Blob([Buffer.from(uri.split(',')[1], 'base64')]));
export const readText = async (shelf, name) => shelves[shelf].get(name) ?? null;
export const uriOf = async (shelf, name) => (shelves[shelf].has(name) ? `file:///${name}` : null);
export const namesOn = async shelf => [...shelves[shelf].keys()];
export const removeFile = async (shelf, name) => shelves[shelf].delete(name);

export async function formWith(shelf, name) {
  if (!shelves[shelf].has(name)) {
    return null;
  }
  const form = new FormData();
  form.append('file', shelves[shelf].get(name), name);
  return form;
}
