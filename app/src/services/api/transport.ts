import {errorSchema, urlOf, type LooseInput, type Route} from '@workplace/core';
import {SERVER_TIME_HEADER} from '@workplace/core/events';
import {SECOND} from '@workplace/core/time';
import {Failure, localFailure} from 'lib/failure';
import {currentLanguage} from 'locales';
import {noteServerTime} from './serverClock';

const TIMEOUT_MS = 15 * SECOND;
/** A photo on a weak signal needs longer than a form. */
const FILE_TIMEOUT_MS = 90 * SECOND;

export interface Extras {
  form?: FormData;
  /** Read the reply as a file. */
  asBlob?: boolean;
}

/** One request and its reply. Throws a `Failure` for anything but success. */
export async function exchange(
  serverUrl: string,
  route: Route,
  input: LooseInput,
  {form, asBlob, accessToken}: Extras & {accessToken?: string} = {},
): Promise<unknown> {
  const abort = new AbortController();
  const timer = setTimeout(
    () => abort.abort(),
    form || asBlob || route.slow ? FILE_TIMEOUT_MS : TIMEOUT_MS,
  );
  try {
    const response = await fetch(serverUrl + urlOf(route, input), {
      method: route.method,
      headers: {
        'accept-language': currentLanguage(),
        ...(accessToken && {authorization: `Bearer ${accessToken}`}),
        ...(!form && route.method !== 'GET' && {'content-type': 'application/json'}),
      },
      body: form ?? (route.method === 'GET' ? undefined : JSON.stringify(input.body ?? {})),
      signal: abort.signal,
    });
    const serverTime = Number(response.headers.get(SERVER_TIME_HEADER));
    // A hotel's sign-in page or a proxy's error is neither our server's yes nor its no.
    if (!serverTime) {
      throw localFailure('network');
    }
    noteServerTime(serverTime);
    if (!response.ok) {
      throw new Failure(response.status, errorSchema.loose().parse(await response.json()));
    }
    return await (asBlob ? response.blob() : response.json());
  } catch (error) {
    throw error instanceof Failure
      ? error
      : localFailure(abort.signal.aborted ? 'timeout' : 'network');
  } finally {
    clearTimeout(timer);
  }
}
