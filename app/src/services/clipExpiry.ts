// A downloaded clip must not outlive the server's copy. The cache cannot tell a clip from other
// sound, and an expired one is in no list, so each is written down while it still is.
import {clipExpiry, type Clip} from '@workplace/core/talk';
import {turns} from 'lib/turns';
import {forgetDownload} from './api/media';
import {readText, writeText} from './device/files';

const FILE = 'clips.json';

const inTurn = turns();

/** Notes when these clips expire, and deletes the files of all that have by `now`. */
export function sweepClips(
  clips: readonly Pick<Clip, 'audioUrl' | 'sentAt'>[],
  now: number,
): Promise<void> {
  const sweep = async (): Promise<void> => {
    const expiries = await readText('cache', FILE)
      .then(json => JSON.parse(json ?? '{}') as Record<string, number>)
      .catch((): Record<string, number> => ({}));
    clips.forEach(clip => (expiries[clip.audioUrl] = clipExpiry(clip)));
    for (const [url, expiry] of Object.entries(expiries)) {
      if (expiry <= now) {
        await forgetDownload(url);
        delete expiries[url];
      }
    }
    await writeText('cache', FILE, JSON.stringify(expiries));
  };
  // What fails is tried again at the next sweep.
  return inTurn(sweep).catch(() => {});
}
