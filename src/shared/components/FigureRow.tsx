import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radii, spacing, useAppTheme } from '../design';
import { AppText } from './AppText';

const NARROW_WINDOW_WIDTH = 360;

interface FigureRowProps {
  figures: { value: string; label: string }[];
  isOnBrand?: boolean;
}

/** An inset of bold figures, which wraps onto more lines when they do not fit. */
export function FigureRow({ figures, isOnBrand = false }: FigureRowProps): ReactNode {
  const { colors } = useAppTheme();
  const valueVariant =
    useWindowDimensions().width < NARROW_WINDOW_WIDTH ? 'compactFigure' : 'section';
  const backgroundColor = isOnBrand ? colors.brandInset : colors.background;
  const borderColor = isOnBrand ? colors.brand : colors.divider;

  return (
    <View style={[styles.inset, { backgroundColor }]}>
      <View style={styles.figures}>
        {figures.map(({ value, label }) => (
          <View
            key={label}
            accessible
            aria-label={`${value} ${label}`}
            style={[styles.figure, { borderColor }]}
          >
            <AppText variant={valueVariant} color={isOnBrand ? 'onBrand' : 'text'} align="center">
              {value}
            </AppText>
            <AppText
              variant="caption"
              color={isOnBrand ? 'onBrandMuted' : 'secondaryText'}
              align="center"
            >
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  inset: { borderRadius: radii.inset, paddingVertical: 10, overflow: 'hidden' },
  // The negative margin clips the divider of each line's first figure.
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.small, marginLeft: -1 },
  figure: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '27%',
    paddingHorizontal: spacing.small,
    borderLeftWidth: 1,
  },
});
