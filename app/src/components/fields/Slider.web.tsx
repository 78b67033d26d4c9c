import {colors, TOUCH} from 'theme';
import type * as Phone from './Slider';

const STYLE = {height: TOUCH, margin: 0, accentColor: colors.action};

/** The browser's own slider, which also works from the keyboard. */
export const Slider: typeof Phone.Slider = ({label, onChange, ...range}) => (
  <input
    type="range"
    aria-label={label}
    {...range}
    onChange={({target}) => onChange(target.valueAsNumber)}
    style={STYLE}
  />
);
