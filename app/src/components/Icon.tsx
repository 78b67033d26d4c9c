import type {ReactNode} from 'react';
import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import {colors} from 'theme';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration: the words beside it, or its button's label, carry the meaning. */
export function Icon({name, size = 20, color = colors.muted}: Props): ReactNode {
  return <MaterialDesignIcons name={name} size={size} color={color} aria-hidden />;
}
