import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import NativeSlider from '@react-native-community/slider';
import {colors, TOUCH} from 'theme';

export interface SliderProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange(value: number): void;
}

export function Slider({label, value, min, max, step = 1, onChange}: SliderProps): ReactNode {
  return (
    <NativeSlider
      accessibilityLabel={label}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      tapToSeek
      onValueChange={next => onChange(Math.round(next))}
      minimumTrackTintColor={colors.action}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={colors.action}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({
  slider: {height: TOUCH},
});
