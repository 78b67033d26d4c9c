import type {ReactNode} from 'react';
import {Platform} from 'react-native';
import {hasGoogleMapsKey} from 'services/device/maps';
import {DrawnMap} from './DrawnMap';
import {extentOf, type PlaceMapProps} from './scene';
import {StreetMap} from './StreetMap';

const hasStreets = Platform.OS === 'ios' || hasGoogleMapsKey;

/** Sites with their fences, a position with its accuracy, and a numbered trail. */
export function PlaceMap(props: PlaceMapProps): ReactNode {
  const extent = hasStreets && extentOf(props);
  return extent ? <StreetMap {...props} extent={extent} /> : <DrawnMap {...props} />;
}
