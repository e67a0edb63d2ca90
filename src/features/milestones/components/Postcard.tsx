import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, Text, View } from 'react-native';

import { AppText } from '../../../shared/components';
import {
  boxShadows,
  fontFamilies,
  getMilestoneScene,
  lightColors,
  radii,
  SCENE_ASPECT_RATIO,
  spacing,
  textVariants,
} from '../../../shared/design';
import { useLocaleFormats } from '../../../shared/i18n';
import type { JourneyMilestone } from '../utils/journey';

export const POSTCARD_SIZE = { width: 344, height: 298 };
const BORDER_WIDTH = 10;
const SCENE_WIDTH = POSTCARD_SIZE.width - 2 * BORDER_WIDTH;

/** The postcard is a picture, so neither the theme nor the text size changes it. */
export function Postcard({ milestone }: { milestone: JourneyMilestone }): ReactNode {
  const { t } = useTranslation();
  const { formatKm, formatDay } = useLocaleFormats();
  const { id, name, markMeters, reachedDate } = milestone;
  const km = formatKm(markMeters);

  return (
    <View
      accessible
      role="img"
      aria-label={t('milestones.postcardLabel', { milestone: name, km })}
      style={styles.card}
    >
      {/* Android starts an image's fade at its first draw, which off screen is the capture. */}
      <Image source={getMilestoneScene(id)} fadeDuration={0} style={styles.scene} />
      <View style={styles.caption}>
        <View style={styles.address}>
          <Text allowFontScaling={false} style={styles.greeting}>
            {t('milestones.greeting')}
          </Text>
          <AppText
            variant="headline"
            color="onArtwork"
            allowFontScaling={false}
            adjustsFontSizeToFit
            numberOfLines={1}
          >
            {name}
          </AppText>
        </View>
        <View style={styles.stamp}>
          <Text allowFontScaling={false} style={styles.stampText}>
            {t('milestones.stampKm', { km })}
          </Text>
          {reachedDate !== null && (
            <Text allowFontScaling={false} style={styles.stampText}>
              {formatDay(reachedDate, 'short')}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...POSTCARD_SIZE,
    paddingTop: BORDER_WIDTH,
    paddingHorizontal: BORDER_WIDTH,
    borderRadius: radii.inset,
    backgroundColor: lightColors.surface,
    boxShadow: boxShadows.floating,
  },
  scene: {
    width: SCENE_WIDTH,
    height: SCENE_WIDTH / SCENE_ASPECT_RATIO,
    borderRadius: radii.small,
  },
  caption: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.small,
  },
  address: { flex: 1 },
  greeting: { ...textVariants.caption, color: lightColors.secondaryText },
  stamp: {
    alignItems: 'center',
    paddingHorizontal: spacing.small,
    paddingVertical: spacing.tiny,
    borderRadius: radii.small,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: lightColors.route,
    transform: [{ rotate: '6deg' }],
  },
  stampText: {
    ...textVariants.label,
    fontFamily: fontFamilies.extraBold,
    color: lightColors.route,
    textTransform: 'uppercase',
  },
});
