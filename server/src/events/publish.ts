import type {ServerEvent} from '@workplace/core/events';
import type {Transaction} from '../db/database';

/** What passes between server processes. */
export type Delivery = {userIds: string[]} & ({event: ServerEvent} | {endedSessionId: string});

/** PostgreSQL carries 8,000 bytes in one notification. */
const USERS_PER_SIGNAL = 100;

const deliver = (tx: Transaction, delivery: Delivery, kind?: 'hint'): Promise<void> =>
  tx.signal('events', JSON.stringify(delivery), kind);

/** Sends an event to these users' open apps once the transaction commits. Keep it under 3 kB. */
export async function publish(
  tx: Transaction,
  audience: readonly (string | null)[],
  event: ServerEvent,
): Promise<void> {
  const userIds = [...new Set(audience)].filter(id => id !== null);
  for (let start = 0; start < userIds.length; start += USERS_PER_SIGNAL) {
    await deliver(tx, {userIds: userIds.slice(start, start + USERS_PER_SIGNAL), event});
  }
}

/** For an event that only saves a refresh, and comes in rushes: a crash may lose it. */
export const hint = (tx: Transaction, userId: string, event: ServerEvent): Promise<void> =>
  deliver(tx, {userIds: [userId], event}, 'hint');

export const closeSockets = (tx: Transaction, userId: string, sessionId: string): Promise<void> =>
  deliver(tx, {userIds: [userId], endedSessionId: sessionId});
