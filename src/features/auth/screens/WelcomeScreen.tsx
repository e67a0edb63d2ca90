import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionButton, AppText, Notice, ScreenStatusBar } from '../../../shared/components';
import { artwork, spacing, useAppTheme } from '../../../shared/design';
import { useAction } from '../../../shared/hooks';
import { useDeviceServices } from '../../../shared/services';

const ARTWORK_ASPECT_RATIO = 390 / 520;
/** Below this width, the title needs a smaller size to stay on two lines. */
const MIN_HEADLINE_WIDTH = 375;

interface WelcomeScreenProps {
  wasAccountDeleted: boolean;
  hasInvitation: boolean;
}

export function WelcomeScreen({ wasAccountDeleted, hasInvitation }: WelcomeScreenProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const navigation = useNavigation();
  const { browser, settings } = useDeviceServices();

  const registration = useAction(() => {
    // Android reports no return from the browser, so Sign in is put underneath it first.
    navigation.navigate('SignIn');
    return browser.openPage(settings.registerUrl);
  });

  return (
    <ScrollView
      bounces={false}
      style={{ backgroundColor: colors.brand }}
      contentContainerStyle={styles.screen}
    >
      <ScreenStatusBar style="dark" />
      <View style={styles.hero}>
        <Image
          aria-hidden
          source={artwork.welcome}
          style={[styles.artwork, { minHeight: width / ARTWORK_ASPECT_RATIO }]}
        />
        <View style={[styles.section, { marginTop: insets.top }]}>
          <AppText role="heading" variant="display" color="brandDark" allowFontScaling={false}>
            {t('common.appName')}
          </AppText>
        </View>
      </View>
      <View style={[styles.section, { marginBottom: insets.bottom }]}>
        {hasInvitation && (
          <Notice
            icon="account-group-outline"
            tone="positive"
            title={t('welcome.invitationTitle')}
            message={t('welcome.invitationMessage')}
          />
        )}
        {wasAccountDeleted && (
          <Notice
            icon="check-circle-outline"
            tone="positive"
            title={t('welcome.accountDeletedTitle')}
            message={t('welcome.accountDeletedMessage')}
          />
        )}
        <AppText variant={width < MIN_HEADLINE_WIDTH ? 'section' : 'headline'} color="onBrand">
          {t('welcome.title')}
        </AppText>
        {!hasInvitation && !wasAccountDeleted && (
          <AppText color="onBrandMuted">{t('welcome.message')}</AppText>
        )}
        <ActionButton
          variant="accent"
          label={t('signIn.submit')}
          onPress={() => navigation.navigate('SignIn')}
        />
        <ActionButton
          variant="outlinedOnBrand"
          label={t('welcome.register')}
          onPress={registration.run}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flexGrow: 1 },
  hero: { flexGrow: 1, minHeight: 290, overflow: 'hidden' },
  // Anchored to the bottom, where the picture's grass continues into the green background.
  artwork: { position: 'absolute', bottom: 0, width: '100%', height: '100%' },
  section: {
    paddingHorizontal: spacing.section,
    paddingVertical: spacing.medium,
    gap: spacing.medium,
  },
});
