import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { AppText, Panel } from '../../../shared/components';
import { dimensions, radii } from '../../../shared/design';
import { useSessionStore } from '../../../shared/session';

export function ImportProgress(): ReactNode {
  const { t } = useTranslation();
  const fraction = useSessionStore('health', (state) => state.importedFraction);
  return (
    <Panel>
      <AppText variant="title">
        {t('connectSteps.percentDone', { percent: Math.round(fraction * 100) })}
      </AppText>
      <View style={styles.bar}>
        <ProgressBar
          aria-label={t('connectSteps.importProgress')}
          progress={fraction}
          style={styles.bar}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  bar: { height: dimensions.barHeight, borderRadius: radii.round },
});
