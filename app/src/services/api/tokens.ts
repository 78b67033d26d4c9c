import {accountsApi, type Tokens} from '@workplace/core/accounts';
import {Failure, localFailure} from 'lib/failure';
import {readSecret, writeSecret} from 'services/device/keychain';
import {currentAccountKey, store} from 'store';
import {account} from 'store/account';
import {exchange} from './transport';

/** The keychain outlives a reinstall and a browser's tabs share theirs, so tokens name their owner. */
interface Credentials extends Tokens {
  accountKey: string;
  serverUrl: string;
}

export const saveCredentials = (credentials: Credentials | null): Promise<void> =>
  writeSecret(JSON.stringify(credentials));

function signedOut(accountKey: string | null): Failure {
  if (accountKey && accountKey === currentAccountKey()) {
    store.dispatch(account.actions.signedOut());
  }
  return localFailure('signedOut');
}

export async function credentialsOf(accountKey: string | null): Promise<Credentials> {
  const credentials = JSON.parse((await readSecret()) ?? 'null') as Credentials | null;
  if (credentials?.accountKey !== accountKey) {
    throw signedOut(accountKey);
  }
  return credentials;
}

async function refresh({
  accountKey,
  serverUrl,
  refreshToken,
  accessToken,
}: Credentials): Promise<void> {
  // A refresh may have come first; or the user may have signed out, and in again, meanwhile.
  const isStillHeld = async (): Promise<boolean> =>
    (await credentialsOf(accountKey)).accessToken === accessToken;
  if (!(await isStillHeld())) {
    return;
  }
  try {
    const tokens = (await exchange(serverUrl, accountsApi.refresh, {
      body: {refreshToken},
    })) as Tokens;
    if (await isStillHeld()) {
      await saveCredentials({accountKey, serverUrl, ...tokens});
    }
  } catch (error) {
    if (await isStillHeld()) {
      // Only the server's own refusal ends a sign-in; a failing network never does.
      throw error instanceof Failure && error.status === 401 ? signedOut(accountKey) : error;
    }
  }
}

let refreshing: Promise<unknown> | undefined;

/** Replaces an access token that was turned down. Calls that fail together share one refresh. */
export async function renewCredentials(stale: Credentials): Promise<Credentials> {
  await (refreshing ??= refresh(stale).finally(() => {
    refreshing = undefined;
  }));
  return credentialsOf(stale.accountKey);
}
