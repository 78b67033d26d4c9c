import {useEffect} from 'react';
import {useQuery} from '@tanstack/react-query';
import {accountsApi} from '@workplace/core/accounts';
import {isSampleEmail, sampleApi, type SamplePart} from '@workplace/core/sample';
import {dateAt} from '@workplace/core/time';
import {showFailure, showToast} from 'lib/toast';
import {t} from 'locales';
import {useMe, useStore, zoneOf} from 'store';
import {beginSession, signOut} from './accounts';
import {call} from './api/client';
import {write} from './api/queries';
import {deviceTimeZone} from './device/locale';
import {locate} from './position';

/** Whether the server is `workplace local`. */
export function useSampleOffered(): boolean {
  const serverUrl = useStore(state => state.account.serverUrl);
  const {data} = useQuery({
    queryKey: ['sample', serverUrl],
    queryFn: () => call(accountsApi.health, {}),
  });
  return data?.standIn ?? false;
}

export const useInSample = (): boolean =>
  useStore(({account: {me}}) => me !== null && isSampleEmail(me.email));

export async function enterSample(as: SamplePart): Promise<void> {
  await beginSession(await call(sampleApi.enter, {body: {as, timeZone: deviceTimeZone()}}));
}

async function addSiteHere(): Promise<void> {
  const {lat, lng} = await locate();
  await write('attendance', sampleApi.addSite, {body: {lat, lng}});
}

/** Opens a branch where the visitor is, so that they can clock in inside a fence. */
export function useVisitorsSite(): void {
  const inSample = useInSample();
  useEffect(() => {
    if (inSample) {
      // Check-in explains a position that cannot be had, and the next launch tries again.
      addSiteHere().catch(() => {});
    }
  }, [inSample]);
}

/** Nobody punches in a sample after the day it was made, so a later launch goes back to Sign in. */
export function useSampleExpiry(): void {
  const me = useMe();
  const madeOn = isSampleEmail(me.email) && dateAt(Date.parse(me.createdAt), zoneOf(me));
  const zone = zoneOf(me);
  useEffect(() => {
    if (madeOn && madeOn < dateAt(Date.now(), zone)) {
      signOut().then(() => showToast(t('sample.stale')), showFailure);
    }
  }, [madeOn, zone]);
}
