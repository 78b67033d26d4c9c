import {MD2LightTheme, type MD2Theme} from 'react-native-paper';
import {dark, light, type Palette} from './palettes';
import {adaptive, useIsDark} from './scheme';

export {useIsDark};

interface Shades {
  [name: string]: string | Shades;
}

const paired = <Both extends Shades>(byDay: Both, byNight: Both): Both =>
  Object.fromEntries(
    Object.entries(byDay).map(([name, shade]) => [
      name,
      typeof shade === 'string'
        ? adaptive(shade, byNight[name] as string)
        : paired(shade, byNight[name] as Shades),
    ]),
  ) as Both;

/** Each follows the system between light and dark. Hand it on whole: it need not be `#rrggbb`. */
export const colors: Palette = paired(light, dark);

/** The present colours as plain text, for whatever computes with them. */
export const usePalette = (): Palette => (useIsDark() ? dark : light);

export type Tone = keyof Palette['tones'];

export const space = (units: number): number => units * 4;
export const radius = {small: 4, large: 8, round: 999};
export const fontSize = {small: 12, body: 14, medium: 16, heading: 18, title: 20, figure: 36};
export const SHADOW = '0 2px 6px rgba(0, 0, 0, 0.45)';
/** Android's largest text setting. iOS goes on to 3.6, where a calendar's week no longer fits. */
export const MAX_TEXT_SCALE = 2;

/** The least size of anything that can be tapped. */
export const TOUCH = 44;
/** From this width the drawer stays open. */
export const WIDE = 768;
/** The widest that a column of cards grows. */
export const COLUMN = 720;

/** Paper draws only the spinners. */
export const paperTheme: MD2Theme = {
  ...MD2LightTheme,
  colors: {...MD2LightTheme.colors, primary: colors.action},
};
