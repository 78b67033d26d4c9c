import type {Position} from '../fence';
import {latitude, longitude} from '../rule';

const PART = String.raw`(-?\d+(?:[.,]\d+)?)\s*°?\s*`;
const PAIR = new RegExp(String.raw`^\(?${PART}([NS])?[\s,;，；]+${PART}([EW])?\)?$`, 'i');

/** Decimal degrees, latitude first, as map apps copy them: `48.137, 11.575` or `33.86° S, 151.21° E`. */
export function coordinatesIn(text: string): Position | null {
  const [, north, pole = '', east, side = ''] = PAIR.exec(text.trim().replace(/−/g, '-')) ?? [];
  // Without decimals, `48,137` would pass for a pair, and a whole degree is 111 km.
  if (!north || !east || !/[.,]/.test(north) || !/[.,]/.test(east)) {
    return null;
  }
  const degrees = (digits: string, letter: string): number => {
    const value = Number(digits.replace(',', '.'));
    return /[SW]/i.test(letter) ? -Math.abs(value) : value;
  };
  const position = {lat: degrees(north, pole), lng: degrees(east, side)};
  const valid =
    latitude.safeParse(position.lat).success && longitude.safeParse(position.lng).success;
  return valid ? position : null;
}
