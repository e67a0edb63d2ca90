import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionButton, MessagePanel } from '../../../shared/components';
import { spacing } from '../../../shared/design';
import { ProgressPanel } from './ProgressPanel';

interface MapFailureProps {
  onRetry: () => void;
  onShowList: () => void;
}

export function MapFailure({ onRetry, onShowList }: MapFailureProps): ReactNode {
  const { t } = useTranslation();
  const marginTop = useSafeAreaInsets().top;

  return (
    <ScrollView style={{ marginTop }} contentContainerStyle={styles.content}>
      <View style={styles.message}>
        <MessagePanel
          icon="map-marker-off-outline"
          tone="notice"
          title={t('map.failure.title')}
          message={t('map.failure.message')}
        >
          <ActionButton label={t('common.retry')} onPress={onRetry} />
          <ActionButton
            variant="tonal"
            icon="format-list-bulleted"
            label={t('map.controls.list')}
            onPress={onShowList}
          />
        </MessagePanel>
      </View>
      <ProgressPanel />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.medium,
    gap: spacing.medium,
  },
  message: { flexGrow: 1, justifyContent: 'center' },
});
