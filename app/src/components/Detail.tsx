import type {ReactNode} from 'react';
import {Stack} from './Stack';
import {Text} from './Text';

interface Props {
  label: string;
  value: string | null | undefined;
}

/** A labelled value on a detail screen. Without a value it draws nothing. */
export function Detail({label, value}: Props): ReactNode {
  return value ? (
    <Stack gap={0}>
      <Text size="small" ink="muted">
        {label}
      </Text>
      <Text size="medium" selectable>
        {value}
      </Text>
    </Stack>
  ) : null;
}
