import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../design';
import { AppText } from './AppText';
import { RoundButton } from './RoundButton';

interface StackScreenProps {
  title?: string;
  children: ReactNode;
}

/** A pushed screen: a back button and title above content that stays clear of the keyboard. */
export function StackScreen({ title, children }: StackScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // SafeAreaView measures after it mounts, so the screen would jump during its transition.
  const paddingTop = useSafeAreaInsets().top;

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop }]}>
      <View style={styles.header}>
        <RoundButton
          icon="arrow-left"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
        {title !== undefined && (
          <AppText role="heading" variant="section">
            {title}
          </AppText>
        )}
      </View>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny, padding: spacing.small },
});
