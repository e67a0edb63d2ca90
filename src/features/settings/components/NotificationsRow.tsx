import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { IconTile, ListRow } from '../../../shared/components';
import { useAction } from '../../../shared/hooks';
import { useDeviceServices } from '../../../shared/services';
import { useSessionStore } from '../../../shared/session';

export function NotificationsRow(): ReactNode {
  const { t } = useTranslation();
  const { push, lifecycle } = useDeviceServices();
  const settingsLink = useAction(push.openSettings);
  const { preference, permission, enableNotifications, disableNotifications, syncToken } =
    useSessionStore('notifications', (state) => state);
  const isBlocked = permission === 'blocked';
  const isOn = preference === 'on' && permission === 'granted';
  const switchStatus = isOn ? 'on' : 'off';

  // The permission can change in the system settings, also while the phone is offline.
  useEffect(() => {
    void syncToken();
    return lifecycle.onForeground(() => void syncToken());
  }, [lifecycle, syncToken]);

  function toggleNotifications(): Promise<void> {
    if (isOn) return disableNotifications();
    if (isBlocked) void settingsLink.run();
    return enableNotifications();
  }

  return (
    <ListRow
      leading={
        <IconTile
          icon={isOn ? 'bell-outline' : 'bell-off-outline'}
          tone={isBlocked ? 'notice' : 'positive'}
        />
      }
      title={t('settings.notifications')}
      description={t(`settings.notificationStatus.${isBlocked ? 'blocked' : switchStatus}`)}
      accessory={
        <View aria-hidden style={styles.indicator}>
          <Switch value={isOn} />
        </View>
      }
      isChecked={isOn}
      onPress={toggleNotifications}
    />
  );
}

// The whole row is the control, so the switch only shows its state.
const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
