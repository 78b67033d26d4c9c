import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {space} from 'theme';
import {Stack} from '../Stack';
import {Text} from '../Text';
import type {FieldProps} from './field';
import {FieldFrame} from './FieldFrame';
import {Slider, type SliderProps} from './Slider';

interface Props extends FieldProps<number>, Pick<SliderProps, 'min' | 'max' | 'step'> {
  /** The value with its unit. */
  format(value: number): string;
}

export function SliderField({value, format, hint, error, ...slider}: Props): ReactNode {
  const shown = value ?? slider.min;
  return (
    <FieldFrame label={slider.label} hint={hint} error={error}>
      <Stack row gap={3}>
        <Stack grow>
          <Slider {...slider} value={shown} />
        </Stack>
        <Text bold size="medium" style={styles.value}>
          {format(shown)}
        </Text>
      </Stack>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: {minWidth: space(16), textAlign: 'right'},
});
