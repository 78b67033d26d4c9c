import {FRESH_ONLY, toFailure, toFix} from './fix';
import type * as Phone from './location';

/** A browser falls back to the network by itself. */
export const freshFix: typeof Phone.freshFix = () =>
  new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(
      reading => resolve(toFix(reading)),
      error => reject(toFailure(error)),
      {...FRESH_ONLY, enableHighAccuracy: true},
    ),
  );
