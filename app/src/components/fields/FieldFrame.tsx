import type {ReactNode} from 'react';
import {colors, fontSize, radius, space} from 'theme';
import {Stack} from '../Stack';
import {Text} from '../Text';
import type {Labelled} from './field';

/** A field's label above it, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  children,
}: Labelled & {children: ReactNode}): ReactNode {
  return (
    <Stack gap={1}>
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
    </Stack>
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
