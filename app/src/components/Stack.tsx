import type {ReactNode} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {space} from 'theme';

interface Props extends ViewProps {
  /** In spacing units. */
  gap?: number;
  /** Side by side, centred vertically, rather than one under another. */
  row?: boolean;
  wrap?: boolean;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Stack({gap = 2, row, wrap, grow, style, ...rest}: Props): ReactNode {
  return (
    <View
      style={[
        {gap: space(gap)},
        row && styles.row,
        wrap && styles.wrap,
        grow && styles.grow,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  wrap: {flexWrap: 'wrap'},
  grow: {flex: 1, minWidth: 0},
});
