import type {InputOf, ReplyOf, Route} from '@workplace/core';
import {Failure} from 'lib/failure';
import {currentAccountKey, store} from 'store';
import {credentialsOf, renewCredentials} from './tokens';
import {exchange, type Extras} from './transport';

export interface CallOptions extends Extras {
  /** Fail rather than send, if someone else has signed in since. */
  accountKey?: string | null;
}

/** Calls a route of `core`. After a 401 it refreshes once and tries again. */
export async function call<R extends Route>(
  route: R,
  input: InputOf<R>,
  {accountKey = currentAccountKey(), ...extras}: CallOptions = {},
): Promise<ReplyOf<R>> {
  const send = (serverUrl: string, accessToken?: string): Promise<ReplyOf<R>> =>
    exchange(serverUrl, route, input, {...extras, accessToken}) as Promise<ReplyOf<R>>;
  if (route.access === 'public') {
    return send(store.getState().account.serverUrl ?? '');
  }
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
