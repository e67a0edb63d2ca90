import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { dimensions, PRESSED_OPACITY } from '../design';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, a full-height touch target and press feedback. */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [
        { minHeight: dimensions.touchTarget },
        style,
        pressed && { opacity: PRESSED_OPACITY },
      ]}
    />
  );
}
