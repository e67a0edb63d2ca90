import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../shared/components';
import { spacing } from '../../../shared/design';
import { useFloatingStyle } from '../hooks/useFloatingStyle';
import { ProgressPanel } from './ProgressPanel';

const MAX_PANEL_HEIGHT_RATIO = 0.36;

/** The credits and the progress panel, which float over the bottom of the map. */
export function MapFooter({
  onHeightChange,
}: {
  onHeightChange: (height: number) => void;
}): ReactNode {
  const { t } = useTranslation();
  const floatingStyle = useFloatingStyle();
  const maxHeight = useWindowDimensions().height * MAX_PANEL_HEIGHT_RATIO;

  return (
    <View
      style={styles.footer}
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
    >
      <AppText variant="tab" maxFontSizeMultiplier={1.25} style={styles.credits}>
        {t('map.credits')}
      </AppText>
      <ProgressPanel style={[floatingStyle, { maxHeight }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    left: spacing.large,
    right: spacing.large,
    bottom: 0,
    paddingBottom: spacing.medium,
    gap: spacing.tiny,
    pointerEvents: 'box-none',
  },
  credits: { marginHorizontal: spacing.tiny, opacity: 0.75 },
});
