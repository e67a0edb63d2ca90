import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RoundButton } from '../../../shared/components';
import { boxShadows, radii, spacing, useAppTheme } from '../../../shared/design';

const HANDLE_HEIGHT = 24;
/** The strip of map that stays visible above the tallest sheet. */
const MIN_MAP_HEIGHT = 64;

// The library's own handle and background are announced as sliders that cannot be adjusted.
function SheetHandle(): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={styles.handle}>
      <View style={[styles.indicator, { backgroundColor: colors.outline }]} />
    </View>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  const { colors } = useAppTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.surface }]} />;
}

interface MapSheetProps {
  onHeightChange: (height: number) => void;
  onClose: () => void;
  children: ReactNode;
}

/** Open while mounted, and as tall as its content. The map above it stays interactive. */
export function MapSheet({ onHeightChange, onClose, children }: MapSheetProps): ReactNode {
  const { t } = useTranslation();
  const sheetRef = useRef<BottomSheet>(null);
  const screenHeight = useWindowDimensions().height - useBottomTabBarHeight();
  const maxHeight = screenHeight - useSafeAreaInsets().top - MIN_MAP_HEIGHT;
  const [contentHeight, setContentHeight] = useState<number>();
  const closeSheet = useCallback(() => sheetRef.current?.close(), []);

  useEffect(() => {
    if (contentHeight) onHeightChange(Math.min(HANDLE_HEIGHT + contentHeight, maxHeight));
  }, [contentHeight, maxHeight, onHeightChange]);

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        closeSheet();
        return true;
      });
      return () => subscription.remove();
    }, [closeSheet]),
  );

  return (
    <BottomSheet
      ref={sheetRef}
      // By default the whole sheet is one element, which hides its content from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enablePanDownToClose
      maxDynamicContentSize={maxHeight}
      handleComponent={SheetHandle}
      backgroundComponent={SheetBackground}
      onClose={onClose}
    >
      <BottomSheetScrollView>
        <View
          collapsable={false}
          onAccessibilityEscape={closeSheet}
          onLayout={({ nativeEvent }) => setContentHeight(nativeEvent.layout.height)}
          style={styles.content}
        >
          {children}
          <RoundButton
            icon="close"
            label={t('map.close')}
            background="background"
            onPress={closeSheet}
            style={styles.close}
          />
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  indicator: { width: 40, height: 4, borderRadius: radii.round, opacity: 0.6 },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: boxShadows.floating,
  },
  content: { paddingHorizontal: spacing.large, paddingBottom: spacing.large },
  close: { position: 'absolute', top: spacing.small, right: spacing.section },
});
