import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {v7 as uuid} from 'uuid';
import type {InputOf, ReplyOf, Route} from '@workplace/core';
import {mediaApi} from '@workplace/core/media';
import {DAY} from '@workplace/core/time';
import {localFailure} from 'lib/failure';
import {copyIn, formWith, namesOn, removeFile, uriOf, writeBlob} from 'services/device/files';
import {readAllStored} from 'store/storage';
import {call, type CallOptions} from './client';

// A kept file is named `kept:<uuid>.<extension>`, and that name goes wherever its URL will go: in
// forms, drafts and the queue. The uuid becomes the upload's id, so a repeated upload is stored once.
const PREFIX = 'kept:';
const KEPT_IN_JSON = /"kept:[0-9a-f-]{36}\.\w+"/g;

const nameOf = (kept: string): string => kept.slice(PREFIX.length);

/** Copies a temporary file to where it survives restarts, and returns its kept name. */
export async function keepFile(uri: string, extension: string): Promise<string> {
  const name = `${uuid()}.${extension}`;
  await copyIn('kept', name, uri).catch(() => Promise.reject(localFailure('storage')));
  return PREFIX + name;
}

export const keptFilesIn = (value: unknown): string[] =>
  [...new Set(JSON.stringify(value).match(KEPT_IN_JSON))].map(quoted => quoted.slice(1, -1));

export function replaceKeptFiles<Value>(
  value: Value,
  replacement: (kept: string) => string | null,
): Value {
  const files = keptFilesIn(value);
  return JSON.parse(JSON.stringify(value), (_, part: unknown) =>
    typeof part === 'string' && files.includes(part) ? replacement(part) : part,
  ) as Value;
}

/** Calls a route that takes a multipart `file`. */
export async function sendFile<R extends Route>(
  route: R,
  input: InputOf<R>,
  kept: string,
  options?: CallOptions,
): Promise<ReplyOf<R>> {
  const form = await formWith('kept', nameOf(kept));
  if (!form) {
    throw localFailure('fileGone');
  }
  return call(route, input, {...options, form});
}

/** Uploads the kept files that a value names, and returns it with their URLs in their place. */
export async function withUploads<Value>(value: Value, options?: CallOptions): Promise<Value> {
  const urls = new Map<string, string>();
  for (const kept of keptFilesIn(value)) {
    const {url} = await sendFile(
      mediaApi.upload,
      {query: {id: nameOf(kept).slice(0, 36)}},
      kept,
      options,
    );
    urls.set(kept, url);
  }
  return replaceKeptFiles(value, kept => urls.get(kept) ?? kept);
}

/** Deletes kept files, over a day old, that no account's queue or draft names. */
export async function sweepKeptFiles(): Promise<void> {
  const needed = keptFilesIn(await readAllStored('')).map(nameOf);
  for (const name of await namesOn('kept')) {
    // A version 7 uuid starts with its time of making.
    const keptAt = parseInt(name.replace('-', '').slice(0, 12), 16);
    if (!needed.includes(name) && keptAt < Date.now() - DAY) {
      await removeFile('kept', name);
    }
  }
}

/** Players on iOS go by a file's extension. */
const EXTENSIONS: Record<string, string> = {'audio/mp4': 'm4a', 'audio/mpeg': 'mp3'};

const idIn = (url: string): string => url.slice(-36);

const downloadedAs = async (id: string): Promise<string | undefined> =>
  (await namesOn('cache')).find(cached => cached.startsWith(id));

/** Deletes this device's copy of a media URL, if it has one. */
export async function forgetDownload(url: string): Promise<void> {
  const name = await downloadedAs(idIn(url));
  if (name) {
    await removeFile('cache', name);
  }
}

async function download(id: string): Promise<string | null> {
  let name = await downloadedAs(id);
  if (!name) {
    const blob = (await call(mediaApi.download, {params: {id}}, {asBlob: true})) as Blob;
    name = `${id}.${EXTENSIONS[blob.type] ?? blob.type.split('/')[1]}`;
    await writeBlob('cache', name, blob);
  }
  return uriOf('cache', name);
}

/** An address on this device for a media URL or a kept file. Media needs the user's token to fetch. */
export async function localUriOf(url: string): Promise<string> {
  const uri = await (url.startsWith(PREFIX) ? uriOf('kept', nameOf(url)) : download(idIn(url)));
  if (!uri) {
    throw localFailure('fileGone');
  }
  return uri;
}

export function useLocalUri(url: string | null | undefined): UseQueryResult<string> {
  return useQuery({
    queryKey: ['file', url],
    queryFn: () => localUriOf(url ?? ''),
    enabled: Boolean(url),
    staleTime: Infinity,
  });
}
