import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radius, space} from 'theme';
import {Stack} from './Stack';
import {Text} from './Text';

/** A bar for a whole percentage. The figure beside it is what screen readers say. */
export function ProgressBar({percent}: {percent: number}): ReactNode {
  return (
    <Stack row>
      <View style={styles.track}>
        <View style={[styles.filled, {width: `${percent}%`}]} />
      </View>
      <Text size="small" ink="muted" style={styles.figure}>{`${percent}%`}</Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  track: {
    flex: 1,
    height: space(1.5),
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.line,
  },
  filled: {height: '100%', backgroundColor: colors.action},
  figure: {minWidth: space(9), textAlign: 'right'},
});
