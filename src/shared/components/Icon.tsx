import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type { ReactNode } from 'react';

import { type ColorName, iconSizes, useAppTheme } from '../design';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: keyof typeof iconSizes;
}

/** Icons are decorative: the control or text beside one carries its meaning. */
export function Icon({ name, color = 'text', size = 'large' }: IconProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <MaterialDesignIcons aria-hidden name={name} color={colors[color]} size={iconSizes[size]} />
  );
}
