import type {InputOf, ReplyOf, Route} from '@workplace/core';
import {Failure, localFailure} from 'lib/failure';
import {currentAccountKey, store} from 'store';
import {credentialsOf, renewCredentials} from './tokens';
import {exchange, type Extras} from './transport';

export interface CallOptions extends Extras {
  /** Fail rather than send, if someone else has signed in since. */
  accountKey?: string | null;
}

const currentServerUrl = (): string => store.getState().account.serverUrl ?? '';

async function callAs(
  accountKey: string | null,
  send: (serverUrl: string, accessToken: string) => Promise<unknown>,
): Promise<unknown> {
  const credentials = await credentialsOf(accountKey);
  try {
    return await send(credentials.serverUrl, credentials.accessToken);
  } catch (error) {
    if (!(error instanceof Failure && error.status === 401)) {
      throw error;
    }
    return send(credentials.serverUrl, (await renewCredentials(credentials)).accessToken);
  }
}

/**
 * Calls a route of `core`. After a 401 it refreshes once and tries again. Whatever comes once the
 * device has passed to another person or server is withheld.
 */
export function call<R extends Route>(
  route: R,
  input: InputOf<R>,
  {accountKey = currentAccountKey(), ...extras}: CallOptions = {},
): Promise<ReplyOf<R>> {
  const ownServerUrl = currentServerUrl();
  const send = (serverUrl: string, accessToken?: string): Promise<unknown> =>
    exchange(serverUrl, route, input, {...extras, accessToken});
  const isPublic = route.access === 'public';
  return (isPublic ? send(ownServerUrl) : callAs(accountKey, send)).finally(() => {
    const someoneElse = !isPublic && (currentAccountKey() ?? accountKey) !== accountKey;
    if (someoneElse || currentServerUrl() !== ownServerUrl) {
      throw localFailure('signedOut');
    }
  }) as Promise<ReplyOf<R>>;
}
