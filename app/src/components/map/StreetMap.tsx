import {useEffect, useMemo, useRef, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import MapView, {Circle, Marker, Polyline, type LatLng, type Region} from 'react-native-maps';
import type {Position} from '@workplace/core/attendance';
import {colors, radius, space, usePalette} from 'theme';
import {
  centreOf,
  MAP_HEIGHT,
  METRES_PER_DEGREE,
  stopsOf,
  type Extent,
  type PlaceMapProps,
} from './scene';
import {STOP_SIZE, StopMarker} from './StopMarker';

const ROOM = 1.4;
const MIDDLE = {x: 0.5, y: 0.5};

const toLatLng = ({lat, lng}: Position): LatLng => ({latitude: lat, longitude: lng});
const seeThrough = (color: string): string => `${color}29`;

/** The platform's own map. */
export function StreetMap({
  sites,
  position,
  trail = [],
  onPick,
  extent,
}: PlaceMapProps & {extent: Extent}): ReactNode {
  const {t} = useTranslation();
  const {action, accent, tones} = usePalette();
  const map = useRef<MapView>(null);
  const {lat, lng} = extent.centre;
  const spanM = Math.max(extent.widthM, extent.heightM) * ROOM;
  const region = useMemo<Region>(() => {
    const delta = Math.min(90, spanM / METRES_PER_DEGREE);
    return {latitude: lat, longitude: lng, latitudeDelta: delta, longitudeDelta: delta};
  }, [lat, lng, spanM]);
  useEffect(() => map.current?.animateToRegion(region), [region]);

  return (
    <View style={styles.frame}>
      <MapView
        ref={map}
        aria-label={t('punching.map.label')}
        style={StyleSheet.absoluteFill}
        initialRegion={region}
        // Otherwise a drag that starts on the map would not scroll the screen.
        scrollEnabled={Boolean(onPick)}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        onPress={({nativeEvent: {coordinate}}) =>
          onPick?.({lat: coordinate.latitude, lng: coordinate.longitude})
        }>
        {sites.map((site, index) => (
          <Circle
            key={index}
            center={toLatLng(centreOf(site))}
            radius={site.fenceRadiusM}
            strokeWidth={2}
            strokeColor={action}
            fillColor={seeThrough(action)}
          />
        ))}
        {trail.length > 1 && (
          <Polyline coordinates={trail.map(toLatLng)} strokeWidth={2} strokeColor={accent} />
        )}
        {stopsOf(trail, (STOP_SIZE * spanM) / MAP_HEIGHT).map(({place, label}) => (
          <Marker key={label} coordinate={toLatLng(place)} anchor={MIDDLE}>
            <StopMarker label={label} />
          </Marker>
        ))}
        {position && (
          <>
            <Circle
              center={toLatLng(position)}
              radius={position.accuracyM}
              strokeColor={tones.info.ink}
              fillColor={seeThrough(tones.info.ink)}
            />
            <Marker coordinate={toLatLng(position)} anchor={MIDDLE}>
              <View style={styles.position} />
            </Marker>
          </>
        )}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {height: MAP_HEIGHT, overflow: 'hidden', borderRadius: radius.large},
  position: {
    width: space(4),
    height: space(4),
    borderWidth: 2.5,
    borderRadius: radius.round,
    borderColor: colors.card,
    backgroundColor: colors.tones.info.ink,
  },
});
