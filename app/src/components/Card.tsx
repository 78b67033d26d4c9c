import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radius, space} from 'theme';
import {Stack} from './Stack';
import {Text} from './Text';

interface Props {
  title?: string;
  /** Beside the title: a chip or a plain button. */
  aside?: ReactNode;
  /** For `Row`s, which bring their own padding. */
  flush?: boolean;
  children: ReactNode;
}

export function Card({title, aside, flush, children}: Props): ReactNode {
  return (
    <View style={styles.card}>
      {title ? (
        <Stack row style={styles.heading}>
          <Text role="heading" bold size="medium" style={styles.title}>
            {title}
          </Text>
          {aside}
        </Stack>
      ) : null}
      <Stack
        gap={flush ? 0 : 3}
        style={flush ? styles.flush : [styles.body, title ? styles.titled : null]}>
        {children}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.large,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
    overflow: 'hidden',
  },
  heading: {minHeight: space(12), paddingHorizontal: space(4), paddingTop: space(1)},
  title: {flex: 1},
  // The last row's line would double the card's own.
  flush: {marginBottom: -StyleSheet.hairlineWidth},
  body: {padding: space(4)},
  titled: {paddingTop: 0},
});
