import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, dimensions, radii, spacing, useAppTheme } from '../design';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ButtonColors {
  foreground: ColorName;
  background?: ColorName;
  border?: ColorName;
}

const variants = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  tonal: { foreground: 'primary', background: 'primaryContainer' },
  text: { foreground: 'primary' },
  destructive: { foreground: 'onError', background: 'error' },
  accent: { foreground: 'onAccent', background: 'accent' },
  outlinedOnBrand: { foreground: 'onBrand', border: 'brandOutline' },
} satisfies Record<string, ButtonColors>;

interface ActionButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof variants;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Paper's Button truncates its label to one line; this one wraps it at large text sizes. */
export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
}: ActionButtonProps): ReactNode {
  const { colors } = useAppTheme();
  const { foreground, background, border }: ButtonColors = isDisabled
    ? { foreground: 'secondaryText', background: 'divider' }
    : variants[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} color={foreground} size="medium" />}
      <AppText variant="title" color={foreground} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: dimensions.buttonHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.small,
    borderRadius: radii.button,
  },
});
