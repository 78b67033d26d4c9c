import {useContext, useEffect, useRef, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, fontSize, radius, space} from 'theme';
import {Reveal, type ViewRef} from '../Scroller';
import {Text} from '../Text';
import type {Labelled} from './field';

/** A field's label above it, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  children,
}: Labelled & {children: ReactNode}): ReactNode {
  const frame = useRef<ViewRef>(null);
  const reveal = useContext(Reveal);
  useEffect(() => {
    if (error && frame.current) {
      reveal(frame.current);
    }
  }, [error, reveal]);
  return (
    <View ref={frame} collapsable={false} style={styles.frame}>
      <Text ink="muted" aria-hidden>
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" ink="bad">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text size="small" ink="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** The outline that all typed and picked values share. */
export const box = {
  plain: {
    minHeight: space(12),
    paddingHorizontal: space(3),
    borderWidth: 1,
    borderRadius: radius.small,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  faulty: {borderColor: colors.tones.bad.ink},
  text: {fontSize: fontSize.medium, color: colors.text},
};

const styles = StyleSheet.create({
  frame: {gap: space(1)},
});
