import type {ReactNode} from 'react';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {colors} from 'theme';

export function Logo({size}: {size: number}): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Rect width={96} height={96} rx={22} fill={colors.header} />
      <G
        fill="none"
        stroke={colors.onHeader}
        strokeWidth={7}
        strokeLinecap="round"
        strokeLinejoin="round">
        <Circle cx={48} cy={48} r={28} />
        <Path d="M36 47l10 10 17-20" />
      </G>
    </Svg>
  );
}
