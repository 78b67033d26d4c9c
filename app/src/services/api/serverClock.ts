import {CLOCK_TOLERANCE_MS} from '@workplace/core/attendance';
import {MINUTE} from '@workplace/core/time';
import {showFailure} from 'lib/toast';
import {readStored, writeStored} from 'store/storage';

const KEY = 'serverTime';

let latest = 0;
let stored = 0;
let offset = 0;

export async function restoreServerClock(): Promise<void> {
  latest = stored = (await readStored<number>(KEY)) ?? 0;
}

export function noteServerTime(at: number): void {
  latest = at;
  offset = at - Date.now();
  if (Math.abs(at - stored) >= MINUTE) {
    stored = at;
    writeStored(KEY, at).catch(showFailure);
  }
}

/** How far the server's clock was ahead of this device's at the last reply. */
export const serverClockOffset = (): number => offset;

/** Whether this device shows a time that the server is known to have passed. */
export const clockIsBehind = (): boolean => Date.now() < latest - CLOCK_TOLERANCE_MS;
