import type {Client} from 'pg';
import {SECOND} from '@workplace/core/time';
import type {Channel, Listener} from './database';

const CHECK_EVERY_MS = 2 * SECOND;

/** Keeps one connection listening, and resolves to what ends it. */
export async function subscribe(
  newClient: () => Client,
  tell: Listener,
  lost: (error: Error) => void,
): Promise<() => Promise<void>> {
  let client: Client | undefined;
  let checking: Promise<void> | undefined;

  async function listen(): Promise<void> {
    client = newClient().on('error', lost);
    client.on('notification', ({channel, payload = ''}) => tell(channel as Channel, payload));
    await client.connect();
    await client.query('LISTEN events; LISTEN mail');
  }

  function drop(): void {
    // Not awaited: a peer that has vanished never says goodbye.
    client?.end().catch(lost);
    client = undefined;
  }

  // A connection that only listens would never notice that the network has dropped it.
  async function check(): Promise<void> {
    try {
      await (client?.query('select 1') ?? listen().then(() => tell('missed', '')));
    } catch (error) {
      lost(error as Error);
      drop();
    }
    checking = undefined;
  }

  await listen().catch((error: unknown) => {
    drop();
    throw error;
  });
  const timer = setInterval(() => (checking ??= check()), CHECK_EVERY_MS);
  return async () => {
    clearInterval(timer);
    await checking;
    await client?.end();
  };
}
