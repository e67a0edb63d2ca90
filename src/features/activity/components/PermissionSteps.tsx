import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Panel } from '../../../shared/components';
import { spacing } from '../../../shared/design';
import { useDeviceServices } from '../../../shared/services';

const INSTRUCTIONS = [
  { name: 'open', icon: 'numeric-1-circle' },
  { name: 'find', icon: 'numeric-2-circle' },
  { name: 'allow', icon: 'numeric-3-circle' },
] as const;

/** Tells how to grant the health permission in this platform's settings. */
export function PermissionSteps(): ReactNode {
  const { t } = useTranslation();
  const { platform } = useDeviceServices();
  return (
    <Panel>
      {INSTRUCTIONS.map(({ name, icon }) => (
        <View key={name} style={styles.row}>
          <Icon name={icon} color="primary" />
          <AppText>{t(`health.permissionSteps.${platform}.${name}`)}</AppText>
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
});
