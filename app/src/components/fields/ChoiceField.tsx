import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radius, space} from 'theme';
import {Stack} from '../Stack';
import {Tap} from '../Tap';
import {Text} from '../Text';
import {toggled, type FieldProps, type Option} from './field';
import {FieldFrame} from './FieldFrame';

interface PillProps {
  label: string;
  selected: boolean;
  role?: 'radio' | 'checkbox';
  onPress(): void;
}

/** One choice among a few, also for filters. */
export function Pill({label, selected, role = 'radio', onPress}: PillProps): ReactNode {
  return (
    <Tap
      role={role}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.outline, styles.pill, selected && styles.selected]}>
      <Text centered bold={selected} ink={selected ? 'warn' : 'text'}>
        {label}
      </Text>
    </Tap>
  );
}

/** A pill for a word of three letters. Seven of them share one line of a card on a small phone. */
function Disc({label, selected, role = 'radio', onPress}: PillProps): ReactNode {
  return (
    <Tap role={role} aria-checked={selected} onPress={onPress} style={styles.slot}>
      <View style={[styles.outline, styles.disc, selected && styles.selected]}>
        <Text centered size="small" bold={selected} ink={selected ? 'warn' : 'text'}>
          {label}
        </Text>
      </View>
    </Tap>
  );
}

type Props<Value, Chosen> = NoInfer<FieldProps<Chosen>> & {
  options: readonly Option<Value>[];
  /** For weekdays. */
  compact?: boolean;
};

export function ChoiceField<Value extends string | number>({
  options,
  value,
  onChange,
  compact,
  ...frame
}: Props<Value, Value>): ReactNode {
  const Choice = compact ? Disc : Pill;
  return (
    <FieldFrame {...frame}>
      <Stack row wrap role="radiogroup" aria-label={frame.label} style={compact && styles.discs}>
        {options.map(option => (
          <Choice
            key={option.value}
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Stack>
    </FieldFrame>
  );
}

export function MultiChoiceField<Value extends string | number>({
  options,
  value,
  onChange,
  compact,
  ...frame
}: Props<Value, Value[]>): ReactNode {
  const Choice = compact ? Disc : Pill;
  const chosen = value ?? [];
  return (
    <FieldFrame {...frame}>
      <Stack row wrap role="group" aria-label={frame.label} style={compact && styles.discs}>
        {options.map(option => (
          <Choice
            key={option.value}
            role="checkbox"
            label={option.label}
            selected={chosen.includes(option.value)}
            onPress={() => onChange(toggled(chosen, option.value))}
          />
        ))}
      </Stack>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  pill: {maxWidth: '100%', paddingHorizontal: space(3.5)},
  discs: {gap: 0, marginHorizontal: -space(1)},
  slot: {
    flexGrow: 1,
    maxWidth: space(16),
    paddingHorizontal: space(0.5),
    borderRadius: radius.round,
  },
  disc: {minHeight: space(10), justifyContent: 'center', paddingHorizontal: space(1)},
  outline: {
    borderWidth: 1,
    borderRadius: radius.round,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selected: {borderColor: colors.accent, backgroundColor: colors.tones.warn.ground},
});
