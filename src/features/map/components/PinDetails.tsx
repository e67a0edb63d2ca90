import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, Badge, type BadgeProps, WrapRow } from '../../../shared/components';
import { getMilestoneScene, radii, spacing } from '../../../shared/design';
import { SheetTitle } from './SheetTitle';

const MAX_SCENE_HEIGHT = 200;
/** Leaves room for the figures on a short screen. */
const SCENE_HEIGHT_RATIO = 0.22;

interface PinDetailsProps {
  pinId: string;
  name: string;
  badge: BadgeProps;
  children: ReactNode;
}

export function PinDetails({ pinId, name, badge, children }: PinDetailsProps): ReactNode {
  const { t } = useTranslation();
  const height = Math.min(useWindowDimensions().height * SCENE_HEIGHT_RATIO, MAX_SCENE_HEIGHT);
  const storiesByPinId: Record<string, string> = t('map.stories', { returnObjects: true });
  const story = storiesByPinId[pinId];

  return (
    <View style={styles.details}>
      <Image aria-hidden source={getMilestoneScene(pinId)} style={[styles.scene, { height }]} />
      <View style={styles.text}>
        <WrapRow>
          <SheetTitle title={name} />
          <Badge {...badge} />
        </WrapRow>
        {story !== undefined && <AppText color="secondaryText">{story}</AppText>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.medium },
  scene: { width: '100%', borderRadius: radii.card },
  text: { gap: spacing.tiny },
});
