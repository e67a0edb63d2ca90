import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing, useAppTheme } from '../design';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { useDialogRegistration } from './OpenDialogs';
import { Panel } from './Panel';
import { ToastHost } from './ToastHost';

interface PromptDialogProps {
  title: string;
  message?: string;
  /** Called by the Cancel button, Android's back button and VoiceOver's escape gesture. */
  onCancel: () => void;
  /** Fields and buttons, shown above Cancel. */
  children: ReactNode;
}

/** Visible while mounted. It scrolls as a whole, so large text and the keyboard hide nothing. */
export function PromptDialog({ title, message, onCancel, children }: PromptDialogProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const paddingVertical = useSafeAreaInsets().top + spacing.large;
  useDialogRegistration();

  return (
    <Modal
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingVertical }]}
        >
          <Panel
            collapsable={false}
            onAccessibilityEscape={onCancel}
            style={[styles.dialog, { borderColor: colors.divider }]}
          >
            <AppText role="heading" variant="section">
              {title}
            </AppText>
            {message !== undefined && <AppText color="secondaryText">{message}</AppText>}
            {children}
            <ActionButton variant="text" label={t('common.cancel')} onPress={onCancel} />
          </Panel>
        </ScrollView>
      </KeyboardAvoidingView>
      <ToastHost isSilent />
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.extraLarge },
  dialog: {
    borderWidth: 1,
    borderRadius: radii.sheet,
    padding: spacing.section,
    paddingBottom: spacing.medium,
  },
});
