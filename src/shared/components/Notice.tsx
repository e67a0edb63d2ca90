import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, type Tone, tones, useAppTheme } from '../design';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface NoticeProps {
  icon: IconName;
  message: string;
  title?: string;
  tone?: Tone;
  onPress?: () => unknown;
}

export function Notice({ icon, message, title, tone = 'notice', onPress }: NoticeProps): ReactNode {
  const { colors } = useAppTheme();
  const { background, foreground } = tones[tone];
  const hasTitle = title !== undefined;
  const style = [styles.notice, hasTitle && styles.large, { backgroundColor: colors[background] }];
  const content = (
    <>
      <Icon name={icon} color={foreground} size={hasTitle ? 'large' : 'small'} />
      <View style={styles.text}>
        {hasTitle && (
          <AppText variant="title" color={foreground}>
            {title}
          </AppText>
        )}
        <AppText variant="caption" color={foreground}>
          {message}
        </AppText>
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View accessible style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={() => onPress()} style={style}>
      {content}
      <Icon name="chevron-right" color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
    borderRadius: radii.small,
  },
  large: {
    gap: spacing.medium,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.medium,
    borderRadius: radii.card,
  },
  text: { flex: 1 },
});
