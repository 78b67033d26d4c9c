import {Appearance} from 'react-native';
import {MD2DarkTheme, MD2LightTheme, type MD2Theme} from 'react-native-paper';
import {dark, light, type Palette} from './palettes';

/** Read at launch, so that styles can be plain `StyleSheet`s. */
export const isDark = Appearance.getColorScheme() === 'dark';
export const colors: Palette = isDark ? dark : light;

export type Tone = keyof Palette['tones'];

export const space = (units: number): number => units * 4;
export const radius = {small: 4, large: 8, round: 999};
export const fontSize = {small: 12, body: 14, medium: 16, heading: 18, title: 20, figure: 36};
/** Android's largest text setting. iOS goes on to 3.6, where a calendar's week no longer fits. */
export const MAX_TEXT_SCALE = 2;

/** The least size of anything that can be tapped. */
export const TOUCH = 44;
/** From this width the drawer stays open. */
export const WIDE = 768;
/** The widest that a column of cards grows. */
export const COLUMN = 720;

const base = isDark ? MD2DarkTheme : MD2LightTheme;

export const paperTheme: MD2Theme = {
  ...base,
  roundness: radius.small,
  colors: {
    ...base.colors,
    primary: colors.action,
    accent: colors.action,
    background: colors.card,
    surface: colors.card,
    error: colors.tones.bad.ink,
    text: colors.text,
    onSurface: colors.text,
    placeholder: colors.muted,
    backdrop: colors.scrim,
    notification: colors.accent,
  },
};
