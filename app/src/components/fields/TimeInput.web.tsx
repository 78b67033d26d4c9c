import type {CSSProperties} from 'react';
import {colors, fontSize, radius, space} from 'theme';
import type * as Phone from './TimeInput';

const STYLE: CSSProperties = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: space(12),
  padding: `0 ${space(3)}px`,
  borderRadius: radius.small,
  background: colors.card,
  color: colors.text,
  font: `${fontSize.medium}px system-ui, sans-serif`,
};

export const TimeInput: typeof Phone.TimeInput = ({label, value, error, onChange}) => (
  <input
    type="time"
    aria-label={label}
    value={value ?? ''}
    onChange={({target}) => target.value && onChange(target.value)}
    style={{...STYLE, border: `1px solid ${error ? colors.tones.bad.ink : colors.outline}`}}
  />
);
