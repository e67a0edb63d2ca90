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
  const { lineHeight, ...font } = textVariants[variant];
  return (
    <Text
      {...textProps}
      style={[
        font,
        // Pixel rounding can make the frame shorter than a fixed line height. No font size then
        // fits, and iOS falls back to 4 points.
        !textProps.adjustsFontSizeToFit && { lineHeight },
        // flexShrink makes text in a row wrap instead of overflow.
        { color: colors[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
    />
  );
}
