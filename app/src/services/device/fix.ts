import type {Position} from '@workplace/core/attendance';
import {SECOND} from '@workplace/core/time';
import {Failure} from 'lib/failure';
import {t} from 'locales';

/** Where the device was at one moment. */
export interface Fix extends Position {
  accuracyM: number;
  mocked: boolean;
  /** By the device's clock. */
  takenAt: number;
}

/** Left to themselves, devices accept a cached position of any age and wait ten minutes for a new one. */
export const FRESH_ONLY = {maximumAge: 0, timeout: 15 * SECOND};

interface Reading {
  coords: {latitude: number; longitude: number; accuracy: number};
  /** Both phones report it, though their library's types leave it out. */
  mocked?: boolean;
}

export const toFix = ({coords, mocked = false}: Reading): Fix => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: Math.max(0, Math.ceil(coords.accuracy)),
  mocked,
  takenAt: Date.now(),
});

export const locationDenied = (): Failure =>
  new Failure(400, {code: 'locationDenied', message: t('punching.place.denied')});

const locationUnknown = (): Failure =>
  new Failure(0, {code: 'locationUnknown', message: t('punching.place.unknown')});

const PERMISSION_DENIED = 1;

export const toFailure = ({code}: {code: number}): Failure =>
  code === PERMISSION_DENIED ? locationDenied() : locationUnknown();
