import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { dimensions, radii, type Tone, tones, useAppTheme } from '../design';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  isLarge?: boolean;
}

export function IconTile({ icon, tone = 'positive', isLarge = false }: IconTileProps): ReactNode {
  const { colors } = useAppTheme();
  const { background, foreground } = tones[tone];
  return (
    <View style={[styles.tile, isLarge && styles.large, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} size={isLarge ? 'feature' : 'medium'} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: dimensions.avatar,
    height: dimensions.avatar,
    borderRadius: radii.inset,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: 64, height: 64, borderRadius: radii.round },
});
