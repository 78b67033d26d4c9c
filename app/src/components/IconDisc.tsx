import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radius} from 'theme';
import {Icon, type IconName} from './Icon';

/** An icon where a person would have an `Avatar`, and of the same size unless told otherwise. */
export function IconDisc({icon, size = 40}: {icon: IconName; size?: number}): ReactNode {
  return (
    <View style={[styles.disc, {width: size, height: size}]}>
      <Icon name={icon} size={Math.round(size * 0.55)} color={colors.tones.warn.ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.tones.warn.ground,
  },
});
