import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  ActionButton,
  AppText,
  type IconName,
  IconTile,
  Notice,
  SessionSyncStatus,
  useAnnouncement,
} from '../../../shared/components';
import { spacing } from '../../../shared/design';
import { useDeviceServices } from '../../../shared/services';
import { ConnectActions } from '../components/ConnectActions';
import { ConnectExplanation } from '../components/ConnectExplanation';
import { ConnectScrollView } from '../components/ConnectScrollView';
import { ImportProgress } from '../components/ImportProgress';
import { PermissionSteps } from '../components/PermissionSteps';
import { type ConnectStatus, useConnectSteps } from '../hooks/useConnectSteps';
import { useHealthAppName } from '../hooks/useHealthAppName';

const problemIconByStatus: Partial<Record<ConnectStatus, IconName>> = {
  updateRequired: 'cellphone-arrow-down',
  unsupported: 'cellphone-off',
  failed: 'alert-circle-outline',
};

export function ConnectStepsScreen(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { platform } = useDeviceServices();
  const healthApp = useHealthAppName();
  const connection = useConnectSteps();
  const { status } = connection;
  const title = t(`connectSteps.${status}.title`);
  const problemIcon = problemIconByStatus[status];
  useAnnouncement(title);

  return (
    <>
      <ConnectScrollView>
        <View style={styles.body}>
          {problemIcon && <IconTile icon={problemIcon} tone="notice" isLarge />}
          <AppText role="heading" variant="headline">
            {title}
          </AppText>
          <AppText color="secondaryText">
            {t(`connectSteps.${status}.message`, { healthApp })}
          </AppText>
          {status === 'explanation' && <ConnectExplanation />}
          {status === 'importing' && <ImportProgress />}
          {status === 'failed' && <SessionSyncStatus showsOnlyFailure />}
          {status === 'denied' && <PermissionSteps />}
          {status === 'denied' && platform === 'ios' && (
            <Notice
              icon="information-outline"
              tone="info"
              message={t('connectSteps.newPhoneHint')}
            />
          )}
        </View>
      </ConnectScrollView>
      <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
        <ConnectActions {...connection} />
        <ActionButton
          variant="text"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: spacing.section, paddingVertical: spacing.large, gap: spacing.medium },
  footer: { paddingHorizontal: spacing.section, paddingTop: spacing.small, gap: spacing.small },
});
