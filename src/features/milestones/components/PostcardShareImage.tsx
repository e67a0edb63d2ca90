import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../shared/components';
import { radii, spacing, useAppTheme } from '../../../shared/design';
import { useLocaleFormats } from '../../../shared/i18n';
import type { JourneyMilestone } from '../utils/journey';
import { Postcard, POSTCARD_SIZE } from './Postcard';

const OFFSCREEN_OFFSET = -10_000;

interface PostcardShareImageProps {
  ref: Ref<View>;
  milestone: JourneyMilestone;
  fundraisingUrl: string;
}

/**
 * The view that Share captures. A capture includes the view's own opacity and needs its size, so
 * the view is moved off screen instead of hidden. Its background is opaque to the corners, because
 * some receiving apps draw transparent pixels black.
 */
export function PostcardShareImage({
  ref,
  milestone,
  fundraisingUrl,
}: PostcardShareImageProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const km = useLocaleFormats().formatKm(milestone.markMeters);

  return (
    <View aria-hidden style={styles.offscreen}>
      <View
        ref={ref}
        collapsable={false}
        testID="postcard-share-image"
        style={[styles.image, { backgroundColor: colors.brand }]}
      >
        <Postcard milestone={milestone} />
        <View style={styles.message}>
          <AppText allowFontScaling={false} variant="section" color="onBrand" align="center">
            {t('milestones.shareHeadline', { milestone: milestone.name, km })}
          </AppText>
          <AppText allowFontScaling={false} color="onBrandMuted" align="center">
            {t('milestones.shareAppeal')}
          </AppText>
        </View>
        <View style={[styles.link, { backgroundColor: colors.accent }]}>
          <AppText allowFontScaling={false} variant="label" color="onAccent" align="center">
            {fundraisingUrl.replace(/^https?:\/\//, '')}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // `bottom` keeps the view from extending the scrollable area of an ancestor.
  offscreen: { position: 'absolute', left: OFFSCREEN_OFFSET, bottom: 0 },
  image: {
    width: POSTCARD_SIZE.width + 2 * spacing.section,
    padding: spacing.section,
    gap: spacing.large,
  },
  message: { gap: spacing.tiny },
  link: { padding: spacing.medium, borderRadius: radii.inset },
});
