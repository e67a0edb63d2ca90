import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionButton, AppText, ScreenStatusBar } from '../../../shared/components';
import { spacing, useAppTheme } from '../../../shared/design';
import { useEventPhase } from '../../event';
import { FinishSummary } from '../components/FinishSummary';
import { MilestoneSummary } from '../components/MilestoneSummary';
import { PostcardPicker } from '../components/PostcardPicker';
import { PostcardStack } from '../components/PostcardStack';
import { SharePostcardButton } from '../components/SharePostcardButton';
import { useCelebration } from '../hooks/useCelebration';
import { useJourney } from '../hooks/useJourney';

/** Above this scale, the title's longest word is wider than a small phone. */
const MAX_TITLE_SCALE = 1.7;

export function CelebrationScreen({
  route,
}: StaticScreenProps<{ milestoneIds: string[] }>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { lengthMeters } = useJourney();
  const hasEventEnded = useEventPhase() === 'ended';
  const milestones = useCelebration(route.params.milestoneIds);
  const [selectedId, setSelectedId] = useState<string>();

  const furthest = milestones.at(-1);
  if (!furthest) throw new Error('route.params.milestoneIds names no milestone of the event');
  const selected = milestones.find(({ id }) => id === selectedId) ?? furthest;
  const finishDate = furthest.markMeters >= lengthMeters ? furthest.reachedDate : null;
  const hasSeveral = milestones.length > 1;
  const reachedTitle = hasSeveral
    ? t('milestones.reachedSeveral', { milestoneCount: milestones.length })
    : t('milestones.reachedOne', { milestone: furthest.name });

  return (
    <LinearGradient
      colors={[colors.brandDark, colors.brand]}
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <ScreenStatusBar style="light" />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <PostcardStack milestones={milestones} front={selected} />
        <View style={styles.details}>
          <AppText
            role="heading"
            variant="headline"
            color="onBrand"
            align="center"
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
          >
            {finishDate ? t('milestones.finished') : reachedTitle}
          </AppText>
          {hasSeveral && (
            <PostcardPicker
              milestones={milestones}
              selectedId={selected.id}
              onSelect={setSelectedId}
            />
          )}
          {finishDate ? (
            <FinishSummary finishDate={finishDate} />
          ) : (
            <MilestoneSummary markMeters={furthest.markMeters} />
          )}
        </View>
      </ScrollView>
      <View style={styles.actions}>
        <SharePostcardButton isOnBrand milestone={selected} />
        <ActionButton
          variant="outlinedOnBrand"
          label={t(hasEventEnded ? 'milestones.done' : 'milestones.keepWalking')}
          onPress={() => navigation.goBack()}
        />
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.large,
    gap: spacing.small,
  },
  details: { gap: spacing.medium },
  actions: { padding: spacing.large, gap: spacing.medium },
});
