import type {ReactNode} from 'react';
import type {FieldProps} from './field';
import {FieldFrame} from './FieldFrame';
import {TimeInput} from './TimeInput';

/** `HH:mm` */
export function TimeField(props: FieldProps<string>): ReactNode {
  return (
    <FieldFrame {...props}>
      <TimeInput {...props} />
    </FieldFrame>
  );
}
