import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ActionButton } from './ActionButton';
import { MessagePanel } from './MessagePanel';
import { ScrollContent } from './ScrollContent';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SafeAreaView edges={['top']} style={styles.screen}>
      <ScrollContent contentContainerStyle={styles.content}>
        <MessagePanel
          icon="sign-caution"
          tone="notice"
          title={t('common.crashTitle')}
          message={t('common.crashMessage')}
        >
          <ActionButton label={t('common.restart')} onPress={resetErrorBoundary} />
        </MessagePanel>
      </ScrollContent>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { justifyContent: 'center' },
});
