import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, dimensions, radii, useAppTheme } from '../design';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface RoundButtonProps {
  icon: IconName;
  /** Spoken by screen readers; not displayed. */
  label: string;
  onPress: () => unknown;
  color?: ColorName;
  background?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function RoundButton({
  icon,
  label,
  onPress,
  color,
  background,
  style,
}: RoundButtonProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, background && { backgroundColor: colors[background] }, style]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: dimensions.touchTarget,
    height: dimensions.touchTarget,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
