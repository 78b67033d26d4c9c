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
  /** For a weekday: seven of them share one line of a card on a small phone. */
  compact?: boolean;
  onPress(): void;
}

/** One choice among a few, also for filters. It takes taps a little beyond its outline. */
export function Pill({label, selected, role = 'radio', compact, onPress}: PillProps): ReactNode {
  return (
    <Tap
      role={role}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.target, compact && styles.share]}>
      <View style={[styles.pill, compact && styles.disc, selected && styles.selected]}>
        <Text
          centered
          size={compact ? 'small' : 'body'}
          bold={selected}
          ink={selected ? 'warn' : 'text'}>
          {label}
        </Text>
      </View>
    </Tap>
  );
}

type Props<Value, Chosen> = NoInfer<FieldProps<Chosen>> &
  Pick<PillProps, 'compact'> & {options: readonly Option<Value>[]};

type PillsProps<Value> = Omit<Props<Value, Value>, 'value' | 'onChange'> & {
  several?: boolean;
  chosen: readonly (Value | null | undefined)[];
  onPick(value: Value): void;
};

function Pills<Value extends string | number>({
  options,
  several,
  chosen,
  onPick,
  compact,
  ...frame
}: PillsProps<Value>): ReactNode {
  return (
    <FieldFrame {...frame}>
      <Stack
        row
        wrap
        role={several ? 'group' : 'radiogroup'}
        aria-label={frame.label}
        style={compact ? styles.discs : styles.pills}>
        {options.map(option => (
          <Pill
            compact={compact}
            key={option.value}
            role={several ? 'checkbox' : 'radio'}
            label={option.label}
            selected={chosen.includes(option.value)}
            onPress={() => onPick(option.value)}
          />
        ))}
      </Stack>
    </FieldFrame>
  );
}

export function ChoiceField<Value extends string | number>({
  value,
  onChange,
  ...rest
}: Props<Value, Value>): ReactNode {
  return <Pills<Value> {...rest} chosen={[value]} onPick={onChange} />;
}

export function MultiChoiceField<Value extends string | number>({
  value,
  onChange,
  ...rest
}: Props<Value, Value[]>): ReactNode {
  const chosen = value ?? [];
  return (
    <Pills<Value>
      {...rest}
      several
      chosen={chosen}
      onPick={one => onChange(toggled(chosen, one))}
    />
  );
}

const styles = StyleSheet.create({
  pills: {rowGap: 0},
  discs: {gap: 0, marginHorizontal: -space(1)},
  target: {maxWidth: '100%', borderRadius: radius.round},
  share: {flexGrow: 1, maxWidth: space(16), paddingHorizontal: space(0.5)},
  pill: {
    minHeight: space(9),
    justifyContent: 'center',
    paddingHorizontal: space(3),
    borderWidth: 1,
    borderRadius: radius.round,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  disc: {minHeight: space(10), paddingHorizontal: space(1)},
  selected: {borderColor: colors.accent, backgroundColor: colors.tones.warn.ground},
});
