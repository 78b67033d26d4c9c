import {Platform} from 'react-native';
import Geolocation, {type GeolocationResponse} from '@react-native-community/geolocation';
import {SECOND} from '@workplace/core/time';
import {FRESH_ONLY, toFailure, toFix, type Fix} from './fix';

Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
});

const GOOD_ENOUGH_M = 50;
const WAIT_FOR_SATELLITES_MS = 4 * SECOND;
const CACHED_MS = 15 * SECOND;

const ask = (enableHighAccuracy: boolean): Promise<GeolocationResponse> =>
  new Promise((resolve, reject) =>
    Geolocation.getCurrentPosition(resolve, error => reject(toFailure(error)), {
      ...FRESH_ONLY,
      enableHighAccuracy,
      distanceFilter: 0,
    }),
  );

async function read(precise: boolean): Promise<Fix> {
  const reading = await ask(precise);
  // iOS first hands over its last known position. Android's stamps are satellite time, so prove nothing.
  const cached = Platform.OS === 'ios' && Date.now() - reading.timestamp > CACHED_MS;
  return toFix(cached ? await ask(precise) : reading);
}

/**
 * A position measured now. Satellites fail indoors and under approximate-only permission, so the
 * network is asked at the same time, and a rough answer stands if no precise one follows soon.
 */
export function freshFix(): Promise<Fix> {
  const precise = read(true);
  const rough = read(false);
  const roughAfterWaiting = rough.then(
    fix =>
      new Promise<Fix>(resolve =>
        setTimeout(() => resolve(fix), fix.accuracyM > GOOD_ENOUGH_M ? WAIT_FOR_SATELLITES_MS : 0),
      ),
  );
  return Promise.race([precise.catch(() => rough), roughAfterWaiting.catch(() => precise)]);
}
