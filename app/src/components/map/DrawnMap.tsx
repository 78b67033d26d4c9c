import {useState, type ReactNode} from 'react';
import {StyleSheet, View, type GestureResponderEvent} from 'react-native';
import {useTranslation} from 'react-i18next';
import Svg, {Circle, G, Path, Polyline} from 'react-native-svg';
import type {Position} from '@workplace/core/attendance';
import {formatDistance} from 'lib/distance';
import {colors, radius, space} from 'theme';
import {Icon} from '../Icon';
import {Stack} from '../Stack';
import {Text} from '../Text';
import {
  centreOf,
  extentOf,
  MAP_HEIGHT,
  movedBy,
  offsetFrom,
  roundDistance,
  stopsOf,
  type Extent,
  type PlaceMapProps,
} from './scene';
import {STOP_SIZE, StopMarker} from './StopMarker';

const MARGIN = space(7);
const LONGEST_BAR = space(20);
const PIN_WIDTH = space(36);
const {good, info} = colors.tones;

interface Point {
  x: number;
  y: number;
}

function gridOf(width: number, through: Point, step: number): string {
  const lines = (start: number, length: number): number[] =>
    Array.from({length: Math.ceil(length / step) + 2}, (_, i) => (start % step) + i * step);
  return [
    ...lines(through.x, width).map(x => `M${x} 0V${MAP_HEIGHT}`),
    ...lines(through.y, MAP_HEIGHT).map(y => `M0 ${y}H${width}`),
  ].join('');
}

function Pin({at, children}: {at: Point; children: ReactNode}): ReactNode {
  return (
    <View style={[styles.pin, {left: at.x - PIN_WIDTH / 2, top: at.y - STOP_SIZE / 2}]}>
      {children}
    </View>
  );
}

function Drawing(props: PlaceMapProps & {extent: Extent; width: number}): ReactNode {
  const {sites, position, trail = [], onPick, extent, width} = props;
  const {t} = useTranslation();
  const perMetre = Math.min(
    (width - 2 * MARGIN) / extent.widthM,
    (MAP_HEIGHT - 2 * MARGIN) / extent.heightM,
  );
  const pointOf = (place: Position): Point => {
    const {east, north} = offsetFrom(extent.centre, place);
    return {x: width / 2 + east * perMetre, y: MAP_HEIGHT / 2 - north * perMetre};
  };
  const pick = ({nativeEvent: {locationX, locationY}}: GestureResponderEvent): void =>
    onPick?.(
      movedBy(extent.centre, {
        east: (locationX - width / 2) / perMetre,
        north: (MAP_HEIGHT / 2 - locationY) / perMetre,
      }),
    );
  const barM = roundDistance(LONGEST_BAR / perMetre);
  // The grid is fixed to the ground, so that it shifts when the view does.
  const corner = {lat: Math.round(extent.centre.lat), lng: Math.round(extent.centre.lng)};
  const fences = sites
    .map(site => ({
      ...pointOf(centreOf(site)),
      r: Math.max(space(2), site.fenceRadiusM * perMetre),
      name: site.name,
    }))
    .filter(({x, y, r}) => x + r > 0 && x - r < width && y + r > 0 && y - r < MAP_HEIGHT);
  // A site at the edge keeps its whole name in sight.
  const inView = ({x, y}: Point): Point => ({
    x: Math.min(Math.max(x, PIN_WIDTH / 2), width - PIN_WIDTH / 2),
    y: Math.min(y, MAP_HEIGHT - STOP_SIZE / 2),
  });
  const me = position && {...pointOf(position), r: position.accuracyM * perMetre};

  return (
    <View
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => Boolean(onPick)}
      onResponderRelease={pick}>
      <View aria-hidden style={styles.layer}>
        <Svg width={width} height={MAP_HEIGHT}>
          <Path d={gridOf(width, pointOf(corner), (barM * perMetre) / 2)} stroke={colors.line} />
          {fences.map(({x, y, r}, index) => (
            <G key={index} fill={colors.action}>
              <Circle
                cx={x}
                cy={y}
                r={r}
                fillOpacity={0.14}
                stroke={colors.action}
                strokeWidth={2}
              />
              <Circle cx={x} cy={y} r={3} />
            </G>
          ))}
          <Polyline
            points={trail.map(pointOf).flatMap(({x, y}) => [x, y])}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2}
            strokeDasharray="5 4"
          />
          {me && (
            <G fill={info.ink}>
              <Circle
                cx={me.x}
                cy={me.y}
                r={me.r}
                fillOpacity={0.16}
                stroke={info.ink}
                strokeOpacity={0.5}
              />
              <Circle cx={me.x} cy={me.y} r={7} stroke={colors.card} strokeWidth={2.5} />
            </G>
          )}
        </Svg>
        {fences.map(({x, y, r, name}, index) => (
          <Pin key={index} at={inView({x, y: y + Math.max(r, STOP_SIZE / 2) + space(3.5)})}>
            <Text bold size="small" ink="good" numberOfLines={1} style={styles.siteName}>
              {name}
            </Text>
          </Pin>
        ))}
        {stopsOf(trail, STOP_SIZE / perMetre).map(({place, label}) => (
          <Pin key={label} at={pointOf(place)}>
            <StopMarker label={label} />
          </Pin>
        ))}
        <View style={styles.scale}>
          <Text size="small" ink="muted">
            {formatDistance(barM)}
          </Text>
          <View style={[styles.bar, {width: barM * perMetre}]} />
        </View>
        <View style={styles.north}>
          <Icon name="navigation" size={14} />
          <Text size="small" ink="muted">
            {t('punching.map.north')}
          </Text>
        </View>
      </View>
    </View>
  );
}

/** Fences, position and trail to scale, with no streets, so it needs neither a key nor a network. */
export function DrawnMap(props: PlaceMapProps): ReactNode {
  const {t} = useTranslation();
  const [width, setWidth] = useState(0);
  const extent = extentOf(props);
  return (
    <View
      role="img"
      aria-label={t('punching.map.label')}
      style={styles.map}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      {extent ? (
        width > 2 * MARGIN && <Drawing {...props} extent={extent} width={width} />
      ) : (
        <Stack style={styles.empty}>
          <Icon name="map-marker-radius-outline" size={32} />
          <Text ink="muted">{t('punching.map.empty')}</Text>
        </Stack>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    height: MAP_HEIGHT,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.large,
    backgroundColor: colors.ground,
  },
  layer: {flex: 1, pointerEvents: 'none'},
  empty: {alignItems: 'center'},
  pin: {position: 'absolute', width: PIN_WIDTH, alignItems: 'center'},
  siteName: {
    paddingHorizontal: space(1.5),
    borderRadius: radius.small,
    backgroundColor: good.ground,
  },
  scale: {position: 'absolute', left: space(3), bottom: space(3)},
  bar: {height: space(1.5), borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.muted},
  north: {position: 'absolute', right: space(3), top: space(2), alignItems: 'center'},
});
