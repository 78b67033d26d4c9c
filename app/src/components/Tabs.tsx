import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {colors, COLUMN, space} from 'theme';
import type {Option} from './fields/field';
import {Tap} from './Tap';
import {Text} from './Text';

interface Props<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** For a frame's `top`. */
export function Tabs<Value extends string>({options, value, onChange}: Props<Value>): ReactNode {
  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.column}
        contentContainerStyle={styles.fill}>
        <View role="tablist" style={styles.fill}>
          {options.map(option => {
            const selected = option.value === value;
            return (
              <Tap
                key={option.value}
                role="tab"
                aria-selected={selected}
                onPress={() => onChange(option.value)}
                style={[styles.tab, selected && styles.selected]}>
                <Text bold centered ink={selected ? 'accent' : 'muted'}>
                  {option.label}
                </Text>
              </Tap>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    backgroundColor: colors.card,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
  },
  column: {width: '100%', maxWidth: COLUMN, alignSelf: 'center'},
  fill: {flexGrow: 1, flexDirection: 'row'},
  tab: {
    flexGrow: 1,
    minHeight: space(12),
    paddingHorizontal: space(3),
    borderBottomWidth: 3,
    borderColor: colors.card,
  },
  selected: {borderColor: colors.header},
});
