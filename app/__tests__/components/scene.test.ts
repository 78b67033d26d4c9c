import {distanceM} from '@workplace/core/attendance';
import {extentOf, movedBy, roundDistance, stopsOf} from 'components/map/scene';

const HERE = {lat: 60, lng: 179.999};
const east = metres => movedBy(HERE, {east: metres, north: 0});
const siteAt = ({lat, lng}) => ({name: 'Site', fenceLat: lat, fenceLng: lng, fenceRadiusM: 100});

test('a place picked on the map lies as far away as it was drawn, also across the date line', () => {
  const picked = movedBy(HERE, {east: 300, north: -400});
  expect(distanceM(HERE, picked)).toBeCloseTo(500, 0);
  expect(picked.lng).toBeLessThan(-179);
});

test('the view holds the position and its nearest site, not a distant one', () => {
  const sites = [siteAt(east(40_000)), siteAt(east(500))];
  const {widthM, heightM} = extentOf({sites, position: {...HERE, accuracyM: 80}});
  expect([widthM, heightM].map(Math.round)).toEqual([680, 200]);
  expect(extentOf({sites: []})).toBeNull();
});

test('punches at one place share a marker', () => {
  const stops = stopsOf([HERE, east(900), east(5)], 30);
  expect(stops.map(stop => stop.label)).toEqual(['1, 3', '2']);
});

test('the scale bar shows a round distance', () => {
  expect([99, 100, 480, 7300].map(roundDistance)).toEqual([50, 100, 200, 5000]);
});
