import {onlineManager, type UseQueryResult} from '@tanstack/react-query';
import {v7 as uuid} from 'uuid';
import {currentDay, type Day, type LedgerPunch, type PunchInput} from '@workplace/core/attendance';
import {SECOND, toIso} from '@workplace/core/time';
import {useNow} from 'lib/useNow';
import {clockIsBehind, serverClockOffset} from 'services/api/serverClock';
import type {Fix} from 'services/position';
import {enqueue} from 'services/queue';
import {queuedPunch, useBlankBook, useOwnBook, type Book} from './ledger';

/** A smaller difference is the reply's time on the way. */
const LATENCY_MS = 3 * SECOND;

/** The time at which a punch would count: the server's while online, else this device's. */
export function countingTime(deviceTime: number): number {
  const offset = onlineManager.isOnline() ? serverClockOffset() : 0;
  return Math.abs(offset) > LATENCY_MS ? deviceTime + offset : deviceTime;
}

export interface Today {
  book: Book;
  /** False until the rule has been fetched once. Punching works, but nothing can be judged. */
  known: boolean;
  day: Day<LedgerPunch>;
  now: number;
  query: UseQueryResult<unknown>;
}

/** The day that the user is living, judged anew at each `step` of the clock. */
export function useToday(step?: number): Today {
  const {data, query} = useOwnBook();
  const blank = useBlankBook();
  const book = data ?? blank;
  const now = countingTime(useNow(step));
  return {book, known: Boolean(data), day: currentDay(book.rulebook, book.facts, now), now, query};
}

export interface Tapped extends Pick<PunchInput, 'kind' | 'note' | 'photoUrl'> {
  tappedAt: number;
  fix: Fix;
}

/** Stores a punch on the device, from where it is sent, and returns its id. */
export async function makePunch({tappedAt, fix, ...said}: Tapped): Promise<string> {
  // Ids that rise with time share pages of the server's index, which a rush then writes fewer of.
  const id = uuid();
  const {lat, lng, accuracyM, mocked} = fix;
  await enqueue(queuedPunch, {
    body: {
      ...said,
      id,
      lat,
      lng,
      accuracyM,
      mocked,
      deviceTime: toIso(tappedAt),
      offline: true,
      clockBehind: clockIsBehind(),
    },
  });
  return id;
}
