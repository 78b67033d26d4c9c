import {t} from 'locales';

/** `340 m`, `1.2 km`. Metres round up, so that just past a fence never reads as 0 m outside. */
export function formatDistance(metres: number): string {
  return metres <= 999
    ? t('punching.distance.metres', {value: Math.ceil(metres - 0.001)})
    : t('punching.distance.kilometres', {
        value: metres < 100_000 ? Math.round(metres / 100) / 10 : Math.round(metres / 1000),
      });
}
