import {distanceM, nearestSite, type Position, type Site} from '@workplace/core/attendance';

export interface PlaceMapProps {
  sites: readonly Site[];
  position?: Position & {accuracyM: number};
  /** In order; drawn numbered from 1. */
  trail?: readonly Position[];
  onPick?(position: Position): void;
}

export const MAP_HEIGHT = 200;
export const METRES_PER_DEGREE = 111_195;

const LEAST_REACH_M = 60;
const NEARBY_M = 3000;

export const centreOf = (site: Site): Position => ({lat: site.fenceLat, lng: site.fenceLng});

const wrapped = (degrees: number): number => ((degrees + 540) % 360) - 180;

const metresPerDegreeEast = ({lat}: Position): number =>
  METRES_PER_DEGREE * Math.max(0.01, Math.cos((lat * Math.PI) / 180));

export interface Offset {
  east: number;
  north: number;
}

/** In metres, on a flat sheet laid at `origin`. */
export const offsetFrom = (origin: Position, to: Position): Offset => ({
  east: wrapped(to.lng - origin.lng) * metresPerDegreeEast(origin),
  north: (to.lat - origin.lat) * METRES_PER_DEGREE,
});

export const movedBy = (origin: Position, {east, north}: Offset): Position => ({
  lat: Math.max(-90, Math.min(90, origin.lat + north / METRES_PER_DEGREE)),
  lng: wrapped(origin.lng + east / metresPerDegreeEast(origin)),
});

interface Disc extends Position {
  radiusM: number;
}

/** The person's places with the site nearest to each; while sites are being placed, all of those. */
function subjectsOf({sites, position, trail = [], onPick}: PlaceMapProps): Disc[] {
  const fence = (site: Site): Disc => ({...centreOf(site), radiusM: site.fenceRadiusM});
  const own: Disc[] = trail.map(point => ({...point, radiusM: 0}));
  if (position) {
    own.push({...position, radiusM: Math.min(position.accuracyM, NEARBY_M)});
  }
  if (own.length === 0 || (onPick && sites.length > 0)) {
    const near = own.filter(one => sites.some(site => distanceM(one, centreOf(site)) < NEARBY_M));
    return [...sites.map(fence), ...near];
  }
  return own.flatMap(one => {
    const nearest = nearestSite(sites, one);
    return nearest ? [one, fence(nearest.site)] : [one];
  });
}

/** What a map must have in view. */
export interface Extent {
  centre: Position;
  widthM: number;
  heightM: number;
}

export function extentOf(props: PlaceMapProps): Extent | null {
  const subjects = subjectsOf(props);
  const [origin] = subjects;
  if (!origin) {
    return null;
  }
  const along = (axis: keyof Offset): {middle: number; length: number} => {
    const edges = subjects.flatMap(one => {
      const reach = Math.max(one.radiusM, LEAST_REACH_M);
      return [-reach, reach].map(side => offsetFrom(origin, one)[axis] + side);
    });
    const [least, most] = [Math.min(...edges), Math.max(...edges)];
    return {middle: (least + most) / 2, length: most - least};
  };
  const [east, north] = [along('east'), along('north')];
  return {
    centre: movedBy(origin, {east: east.middle, north: north.middle}),
    widthM: east.length,
    heightM: north.length,
  };
}

/** The longest round distance, of 1, 2 or 5 and zeros, that fits in `limitM`. */
export function roundDistance(limitM: number): number {
  const power = 10 ** Math.floor(Math.log10(limitM));
  return ([5, 2].find(step => step * power <= limitM) ?? 1) * power;
}

export interface Stop {
  place: Position;
  label: string;
}

/** A trail's markers. Points within `apartM` of each other share one, so that no number is hidden. */
export function stopsOf(trail: readonly Position[], apartM: number): Stop[] {
  const groups: {place: Position; numbers: number[]}[] = [];
  trail.forEach((place, index) => {
    const group = groups.find(one => distanceM(one.place, place) < apartM);
    if (!group?.numbers.push(index + 1)) {
      groups.push({place, numbers: [index + 1]});
    }
  });
  return groups.map(({place, numbers}) => ({
    place,
    label: numbers.length > 4 ? `${numbers[0]} … ${numbers.at(-1)}` : numbers.join(', '),
  }));
}
