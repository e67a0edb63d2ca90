import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { AppText, Touchable, WrapRow } from '../../../shared/components';
import {
  getMilestoneScene,
  radii,
  SCENE_ASPECT_RATIO,
  spacing,
  useAppTheme,
} from '../../../shared/design';
import type { JourneyMilestone } from '../utils/journey';

const THUMBNAIL_WIDTH = 50;
const RING_WIDTH = 2;

interface PostcardPickerProps {
  milestones: JourneyMilestone[];
  selectedId: string;
  onSelect: (milestoneId: string) => void;
}

/** Lists the milestones of one celebration, and selects the postcard to show and share. */
export function PostcardPicker({
  milestones,
  selectedId,
  onSelect,
}: PostcardPickerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  return (
    <WrapRow role="radiogroup" aria-label={t('milestones.pickerLabel')} style={styles.row}>
      {milestones.map(({ id, name }) => (
        <Touchable
          key={id}
          role="radio"
          aria-label={name}
          aria-checked={id === selectedId}
          onPress={() => onSelect(id)}
          style={styles.option}
        >
          <View style={[styles.ring, id === selectedId && { borderColor: colors.accent }]}>
            <Image source={getMilestoneScene(id)} style={styles.thumbnail} />
          </View>
          <AppText variant="label" color="onBrand" align="center">
            {name}
          </AppText>
        </Touchable>
      ))}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  option: { alignItems: 'center', gap: spacing.tiny },
  ring: {
    padding: RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderRadius: radii.inset,
    borderColor: 'transparent',
  },
  thumbnail: {
    width: THUMBNAIL_WIDTH,
    height: THUMBNAIL_WIDTH / SCENE_ASPECT_RATIO,
    borderRadius: radii.small,
  },
});
