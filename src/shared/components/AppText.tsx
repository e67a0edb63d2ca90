import type { ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { type ColorName, type TextVariant, textVariants, useAppTheme } from '../design';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Text
      {...textProps}
      // flexShrink makes text in a row wrap instead of overflow.
      style={[
        textVariants[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
    />
  );
}
