import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  AppText,
  RoundButton,
  SceneScrollView,
  useRefreshControl,
} from '../../../shared/components';
import { spacing } from '../../../shared/design';
import { useSession } from '../../../shared/session';
import { useGreeting } from '../hooks/useGreeting';

interface HomeLayoutProps {
  milestoneId?: string;
  title: string;
  children: ReactNode;
}

export function HomeLayout({ milestoneId, title, children }: HomeLayoutProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const greeting = useGreeting();
  const refreshControl = useRefreshControl(useSession().runSync, {
    topOffset: useSafeAreaInsets().top,
  });

  const header = (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText variant="title" color="onArtwork">
          {greeting}
        </AppText>
        <AppText role="heading" variant="subheadline" color="onArtwork">
          {title}
        </AppText>
      </View>
      <RoundButton
        icon="cog-outline"
        label={t('settings.title')}
        color="onArtwork"
        background="artworkControl"
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );

  return (
    <SceneScrollView milestoneId={milestoneId} overlay={header} refreshControl={refreshControl}>
      <View style={styles.content}>{children}</View>
    </SceneScrollView>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    gap: spacing.small,
    paddingHorizontal: spacing.large,
    paddingTop: spacing.tiny,
  },
  titles: { flex: 1 },
  content: {
    marginTop: -spacing.section,
    paddingHorizontal: spacing.large,
    paddingBottom: spacing.large,
    gap: spacing.medium,
  },
});
