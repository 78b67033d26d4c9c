import {useEffect} from 'react';
import type {InputOf, Language, ReplyOf} from '@workplace/core';
import {accountsApi, type Me} from '@workplace/core/accounts';
import {showToast} from 'lib/toast';
import {showLanguage, t} from 'locales';
import {currentAccountKey, store} from 'store';
import {account, accountKeyFor} from 'store/account';
import {settings} from 'store/settings';
import {queryClient} from './api/cache';
import {call} from './api/client';
import {useReply, write} from './api/queries';
import {credentialsOf, saveCredentials} from './api/tokens';
import {exchange} from './api/transport';
import {deviceRegion, deviceTimeZone} from './device/locale';

/** Checks that a Workplace server answers at the address before choosing it. */
export async function chooseServer(serverUrl: string): Promise<void> {
  await exchange(serverUrl, accountsApi.health, {});
  store.dispatch(account.actions.serverChosen(serverUrl));
}

export async function signIn(email: string, code: string): Promise<void> {
  await beginSession(await call(accountsApi.verify, {body: {email, code}}));
}

export async function beginSession({
  user,
  ...tokens
}: ReplyOf<typeof accountsApi.verify>): Promise<void> {
  const serverUrl = store.getState().account.serverUrl ?? '';
  await saveCredentials({...tokens, serverUrl, accountKey: accountKeyFor(serverUrl, user.id)});
  store.dispatch(account.actions.userLoaded(user));
}

/** The queue and drafts stay on the device, for this account's next sign-in. */
export async function signOut(): Promise<void> {
  const {refreshToken} = await credentialsOf(currentAccountKey());
  // Signing out must work offline. The server then forgets the session when it has lain idle.
  call(accountsApi.signOut, {body: {refreshToken}}).catch(() => {});
  store.dispatch(account.actions.signedOut());
  await saveCredentials(null);
}

function showMe(me: Me): void {
  const before = store.getState().account.me;
  if (me.id === before?.id) {
    store.dispatch(account.actions.userLoaded(me));
    if (before.company && !me.company) {
      showToast(t('account.leftCompany', {company: before.company.name}));
    }
  }
}

export const reloadMe = async (): Promise<void> => showMe(await call(accountsApi.me, {}));

export async function updateProfile(
  body: InputOf<typeof accountsApi.updateMe>['body'],
): Promise<void> {
  showMe(await write('member', accountsApi.updateMe, {body}));
}

export async function chooseLanguage(language: Language): Promise<void> {
  store.dispatch(settings.actions.changed({language}));
  await showLanguage(language);
  // Some replies are worded by the server.
  queryClient.invalidateQueries();
}

/** Keeps the stored user equal to the server's, and gives a new user their device's zone and region. */
export function useMeInStep(): void {
  const {data: me} = useReply('member', accountsApi.me, {});
  useEffect(() => {
    if (me) {
      showMe(me);
    }
    if (me?.timeZone === null) {
      const body = {timeZone: deviceTimeZone(), region: deviceRegion()};
      // If this fails, it is tried again when the user is next read.
      call(accountsApi.updateMe, {body}).then(showMe, () => {});
    }
  }, [me]);
}
