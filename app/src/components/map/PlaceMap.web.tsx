import {DrawnMap} from './DrawnMap';
import type * as Phone from './PlaceMap';

export const PlaceMap: typeof Phone.PlaceMap = DrawnMap;
