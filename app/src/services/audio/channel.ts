// The app's one audio channel: at any moment it plays one sound, records, or is silent.
import {useSyncExternalStore} from 'react';
import {localUriOf} from 'services/api/media';
import {startRecording, startSound, type Recording, type Sound} from 'services/device/audio';

export interface Playback {
  url: string;
  status: 'loading' | 'playing' | 'paused';
  positionMs: number;
  /** Zero until it is known. */
  durationMs: number;
}

const watchers = new Set<() => void>();
let playback: Playback | null = null;
let sound: Sound | undefined;
/** Rises at each stop, so that a sound that is still loading knows that it is no longer wanted. */
let turn = 0;
let isRecording = false;

const notify = (): void => [...watchers].forEach(watcher => watcher());

function watch(watcher: () => void): () => void {
  watchers.add(watcher);
  return () => watchers.delete(watcher);
}

function update(change: Partial<Playback>): void {
  playback = playback && {...playback, ...change};
  notify();
}

function until(holds: () => boolean): Promise<void> {
  return new Promise(resolve => {
    const check = (): void => {
      if (holds()) {
        watchers.delete(check);
        resolve();
      }
    };
    watchers.add(check);
    check();
  });
}

/** A player that fails to close is silent already. */
const close = (one: Sound | undefined): unknown => one?.close().catch(() => {});

function replace(next: Playback | null): void {
  turn++;
  close(sound);
  sound = undefined;
  playback = next;
  notify();
}

/** Stops this sound, if it is the current one. */
export function stop(url: string): void {
  if (playback?.url === url) {
    replace(null);
  }
}

/** Plays a media URL or a kept file in place of the current sound. `onEnd` runs only if it plays out. */
export async function play(url: string, onEnd?: () => void): Promise<void> {
  if (isRecording) {
    return;
  }
  replace({url, status: 'loading', positionMs: 0, durationMs: 0});
  const ownTurn = turn;
  const isWanted = (): boolean => turn === ownTurn;
  try {
    const uri = await localUriOf(url);
    if (!isWanted()) {
      return;
    }
    const started = await startSound(uri, {
      onProgress: (positionMs, durationMs) => isWanted() && update({positionMs, durationMs}),
      onEnd() {
        if (isWanted()) {
          replace(null);
          onEnd?.();
        }
      },
    });
    if (isWanted()) {
      sound = started;
      update({status: 'playing'});
    } else {
      close(started);
    }
  } catch (error) {
    if (isWanted()) {
      replace(null);
      throw error;
    }
  }
}

export async function setPaused(paused: boolean): Promise<void> {
  update({status: paused ? 'paused' : 'playing'});
  await (paused ? sound?.pause() : sound?.resume());
}

export async function seek(positionMs: number): Promise<void> {
  update({positionMs});
  await sound?.seek(positionMs);
}

/** Resolves once this sound has ended, or was paused or replaced. */
export const whenSilent = (url: string): Promise<void> =>
  until(() => playback?.url !== url || playback.status === 'paused');

export const whenNotRecording = (): Promise<void> => until(() => !isRecording);

/** Silences the speaker and opens the microphone. */
export async function record(): Promise<Recording> {
  const release = (): void => {
    isRecording = false;
    notify();
  };
  isRecording = true;
  replace(null);
  try {
    const recording = await startRecording();
    return {finish: () => recording.finish().finally(release)};
  } catch (error) {
    release();
    throw error;
  }
}

/** The state of this sound, or null while it is not the current one. */
export const usePlayback = (url: string): Playback | null =>
  useSyncExternalStore(watch, () => (playback?.url === url ? playback : null));
