import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radius, space, type Tone} from 'theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A status, always in words. */
export function Chip({label, tone = 'neutral', icon}: Props): ReactNode {
  const {ink, ground} = colors.tones[tone];
  return (
    <View style={[styles.chip, {backgroundColor: ground}]}>
      {icon && <Icon name={icon} size={14} color={ink} />}
      <Text size="small" bold ink={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(1),
    maxWidth: '100%',
    paddingHorizontal: space(2.5),
    paddingVertical: space(0.75),
    borderRadius: radius.round,
  },
});
