import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { dimensions, radii, type Tone, tones, useAppTheme } from '../design';
import { getInitials } from '../utils/getInitials';
import { AppText } from './AppText';

const AVATAR_TONES: Tone[] = ['coral', 'info', 'violet', 'notice'];

function getNameTone(name: string): Tone {
  const hash = Array.from(name).reduce(
    (value, character) => (value * 31 + character.charCodeAt(0)) % 997,
    0,
  );
  return AVATAR_TONES[hash % AVATAR_TONES.length] ?? 'info';
}

interface AvatarProps {
  name: string;
  size?: number;
}

export function Avatar({ name, size = dimensions.avatar }: AvatarProps): ReactNode {
  const { colors } = useAppTheme();
  const { background, foreground } = tones[getNameTone(name)];
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      <AppText variant="label" color={foreground} allowFontScaling={false} numberOfLines={1}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: radii.round, alignItems: 'center', justifyContent: 'center' },
});
