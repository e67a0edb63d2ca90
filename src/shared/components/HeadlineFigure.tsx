import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { WrapRow } from './WrapRow';

const MAX_DISPLAY_LENGTH = 10;

interface HeadlineFigureProps {
  value: string;
  suffix: string;
  isOnBrand?: boolean;
}

/** A screen's main figure, such as "68.4" followed by "of 156.6 km". */
export function HeadlineFigure({
  value,
  suffix,
  isOnBrand = false,
}: HeadlineFigureProps): ReactNode {
  return (
    <WrapRow accessible aria-label={`${value} ${suffix}`} style={styles.row}>
      <AppText
        variant={value.length > MAX_DISPLAY_LENGTH ? 'headline' : 'display'}
        color={isOnBrand ? 'onBrand' : 'text'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </AppText>
      <AppText variant="title" color={isOnBrand ? 'onBrandMuted' : 'secondaryText'}>
        {suffix}
      </AppText>
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  // Without spare width, a rounding error in Yoga can wrap a suffix that fits.
  row: {
    flexGrow: 1,
    alignItems: 'baseline',
    justifyContent: 'flex-start',
    columnGap: 6,
    rowGap: 0,
  },
});
