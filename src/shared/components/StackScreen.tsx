import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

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

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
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
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny, padding: spacing.small },
});
