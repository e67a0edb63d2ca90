import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { radii } from '../design';
import { ToastContext } from '../toast';
import { useRequiredContext } from '../utils/useRequiredContext';
import { useAnnouncement } from './useAnnouncement';

/**
 * Shows the toast at the top, where neither the keyboard nor the tab bar covers it. A native modal
 * covers the app's host, so each modal renders its own with `isSilent`, to announce the toast once.
 */
export function ToastHost({ isSilent = false }: { isSilent?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { errorCode, hideToast } = useStore(useRequiredContext(ToastContext, 'ToastContext'));
  const message = errorCode && t(`errors.${errorCode}`);

  useAnnouncement(isSilent ? null : message);

  if (!message) return null;
  return (
    <Snackbar
      key={errorCode}
      visible
      duration={Snackbar.DURATION_SHORT}
      onDismiss={hideToast}
      accessibilityLiveRegion="none"
      wrapperStyle={{ top }}
      style={styles.toast}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({ toast: { borderRadius: radii.inset } });
