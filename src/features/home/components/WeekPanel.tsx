import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Icon, ListRow, Panel } from '../../../shared/components';
import { spacing } from '../../../shared/design';
import { useLocaleFormats } from '../../../shared/i18n';
import { useLastWeek, WeekChart } from '../../activity';
import { useEventPhase } from '../../event';

export function WeekPanel(): ReactNode {
  const { t } = useTranslation();
  const { formatKm } = useLocaleFormats();
  const navigation = useNavigation();
  const phase = useEventPhase();
  const weekMeters = useLastWeek().reduce((sum, day) => sum + day.meters, 0);

  return (
    <Panel style={styles.panel}>
      <ListRow
        title={phase === 'ended' ? t('home.finalSevenDays') : t('home.lastSevenDays')}
        value={
          <AppText variant="title" color="primary">
            {t('common.km', { km: formatKm(weekMeters) })}
          </AppText>
        }
        accessory={<Icon name="chevron-right" color="secondaryText" />}
        onPress={() => navigation.navigate('Days')}
        style={styles.header}
      />
      <WeekChart maxBarHeight={56} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: 0, paddingBottom: spacing.medium, gap: 0 },
  header: { paddingHorizontal: 0, gap: 0 },
});
