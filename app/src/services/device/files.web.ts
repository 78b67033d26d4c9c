import {createStore, del, get, keys, set} from 'idb-keyval';
import type * as Phone from './files';

const shelves = {
  kept: createStore('workplace-kept', 'files'),
  cache: createStore('workplace-cache', 'files'),
};

const objectUrls = new Map<string, string>();

export const writeBlob: typeof Phone.writeBlob = (shelf, name, blob) =>
  set(name, blob, shelves[shelf]);

export const copyIn: typeof Phone.copyIn = async (shelf, name, uri) =>
  writeBlob(shelf, name, await (await fetch(uri)).blob());

export const writeText: typeof Phone.writeText = (shelf, name, text) =>
  set(name, text, shelves[shelf]);

export const readText: typeof Phone.readText = async (shelf, name) =>
  (await get<string>(name, shelves[shelf])) ?? null;

export const uriOf: typeof Phone.uriOf = async (shelf, name) => {
  const blob = await get<Blob>(name, shelves[shelf]);
  if (!blob) {
    return null;
  }
  const url = objectUrls.get(name) ?? URL.createObjectURL(blob);
  objectUrls.set(name, url);
  return url;
};

export const formWith: typeof Phone.formWith = async (shelf, name) => {
  const blob = await get<Blob>(name, shelves[shelf]);
  if (!blob) {
    return null;
  }
  const form = new FormData();
  form.append('file', blob, name);
  return form;
};

export const namesOn: typeof Phone.namesOn = shelf => keys<string>(shelves[shelf]);

export const removeFile: typeof Phone.removeFile = (shelf, name) => del(name, shelves[shelf]);
