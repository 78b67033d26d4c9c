import type {Site} from './rule';

export interface Position {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_M = 6_371_000;
const RADIANS = Math.PI / 180;

/** Haversine distance. */
export function distanceM(a: Position, b: Position): number {
  const h =
    Math.sin(((b.lat - a.lat) * RADIANS) / 2) ** 2 +
    Math.cos(a.lat * RADIANS) *
      Math.cos(b.lat * RADIANS) *
      Math.sin(((b.lng - a.lng) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, h)));
}

export interface Nearness {
  site: Site;
  /** To the site's centre. */
  distanceM: number;
  /** Past the site's fence; zero or less is inside. */
  beyondM: number;
}

/** The site whose fence is nearest, or null where the rule has none and any place is inside. */
export function nearestSite(sites: readonly Site[], position: Position): Nearness | null {
  let nearest: Nearness | null = null;
  for (const site of sites) {
    const distance = distanceM(position, {lat: site.fenceLat, lng: site.fenceLng});
    const beyondM = distance - site.fenceRadiusM;
    if (!nearest || beyondM < nearest.beyondM) {
      nearest = {site, distanceM: distance, beyondM};
    }
  }
  return nearest;
}
