import type {ReactNode} from 'react';
import {StyleSheet, Text as NativeText, type TextProps} from 'react-native';
import {colors, fontSize, MAX_TEXT_SCALE, type Tone} from 'theme';

export type Ink = 'text' | 'muted' | 'accent' | 'action' | Tone;

export const inkColor = (ink: Ink): string =>
  ink in colors.tones ? colors.tones[ink as Tone].ink : colors[ink as Exclude<Ink, Tone>];

interface Props extends TextProps {
  size?: keyof typeof fontSize;
  ink?: Ink;
  bold?: boolean;
  centered?: boolean;
}

export function Text({
  size = 'body',
  ink = 'text',
  bold,
  centered,
  style,
  ...rest
}: Props): ReactNode {
  const look = {
    fontSize: fontSize[size],
    lineHeight: Math.round(fontSize[size] * 1.4),
    color: inkColor(ink),
  };
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[styles.text, look, bold && styles.bold, centered && styles.centered, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  text: {fontVariant: ['tabular-nums'], flexShrink: 1},
  bold: {fontWeight: '700'},
  centered: {textAlign: 'center'},
});
