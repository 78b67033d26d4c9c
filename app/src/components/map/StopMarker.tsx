import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radius, space} from 'theme';
import {Text} from '../Text';

export const STOP_SIZE = space(6);

/** A punch's number, the same on the map and in the timeline. */
export function StopMarker({label}: {label: string}): ReactNode {
  return (
    <View style={styles.marker}>
      <Text bold size="small" allowFontScaling={false} numberOfLines={1} style={styles.number}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    minWidth: STOP_SIZE,
    height: STOP_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space(1.25),
    borderWidth: 1.5,
    borderRadius: radius.round,
    borderColor: colors.card,
    backgroundColor: colors.accent,
  },
  number: {color: colors.card},
});
