import {useCallback, useEffect, useRef, useState} from 'react';
import {AppState} from 'react-native';
import {SECOND} from '@workplace/core/time';
import {showFailure, showToast} from 'lib/toast';
import {t} from 'locales';
import {keepFile} from 'services/api/media';
import type {Recording} from 'services/device/audio';
import {record} from './channel';

export interface Recorded {
  /** The name of a kept file. */
  kept: string;
  durationSec: number;
}

export interface Recorder {
  phase: 'idle' | 'starting' | 'recording' | 'saving';
  elapsedSec: number;
  start(): void;
  finish(): void;
}

/** Anything shorter was a slip of the finger. */
const SHORTEST_MS = SECOND / 2;
const TICK_MS = 200;

/** Keeps the file and hands it over. If the device cannot store it, Retry does both again. */
function deliver(
  file: Awaited<ReturnType<Recording['finish']>>,
  durationSec: number,
  onRecorded: (recorded: Recorded) => unknown,
): Promise<unknown> {
  return keepFile(file.uri, file.extension)
    .then(kept => onRecorded({kept, durationSec}))
    .catch(error => showFailure(error, () => deliver(file, durationSec, onRecorded)));
}

/** A recording also finishes, and is handed over, at `maxSec` and when the screen or the app is left. */
export function useRecorder(maxSec: number, onRecorded: (recorded: Recorded) => unknown): Recorder {
  const [phase, setPhase] = useState<Recorder['phase']>('idle');
  const [elapsedSec, setElapsedSec] = useState(0);
  /** Set from `start` until the file is handed over. */
  const requestFinish = useRef<(() => void) | null>(null);
  const handOver = useRef(onRecorded);
  const finish = useCallback(() => requestFinish.current?.(), []);

  useEffect(() => {
    handOver.current = onRecorded;
  });

  useEffect(() => {
    const leaving = AppState.addEventListener(
      'change',
      state => state === 'background' && finish(),
    );
    return () => {
      leaving.remove();
      finish();
    };
  }, [finish]);

  async function run(): Promise<void> {
    const finished = new Promise<void>(resolve => (requestFinish.current = resolve));
    setElapsedSec(0);
    setPhase('starting');
    const recording = await record();
    const startedAt = Date.now();
    setPhase('recording');
    const ticker = setInterval(
      () => setElapsedSec(Math.floor((Date.now() - startedAt) / SECOND)),
      TICK_MS,
    );
    const limit = setTimeout(finish, maxSec * SECOND);
    await finished;
    clearInterval(ticker);
    clearTimeout(limit);
    const lengthMs = Date.now() - startedAt;
    setPhase('saving');
    if (lengthMs < SHORTEST_MS) {
      // Recorders refuse to finish a file with no sound in it.
      await recording.finish().catch(() => {});
      showToast(t('talk.audio.tooShort'));
      return;
    }
    const durationSec = Math.min(maxSec, Math.round(lengthMs / SECOND));
    await deliver(await recording.finish(), durationSec, handOver.current);
  }

  function start(): void {
    if (!requestFinish.current) {
      run()
        .catch(() => showToast(t('talk.audio.cannotRecord')))
        .finally(() => {
          requestFinish.current = null;
          setPhase('idle');
        });
    }
  }

  return {phase, elapsedSec, start, finish};
}
