import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RoundButton } from '../../../shared/components';
import { radii, spacing } from '../../../shared/design';
import { useFloatingStyle } from '../hooks/useFloatingStyle';

interface MapButtonsProps {
  onShowWalker: () => void;
  onShowRoute: () => void;
  onShowList: () => void;
}

export function MapButtons({ onShowWalker, onShowRoute, onShowList }: MapButtonsProps): ReactNode {
  const { t } = useTranslation();
  const top = useSafeAreaInsets().top + spacing.medium;
  const style = [styles.button, useFloatingStyle()];
  const appearance = { background: 'surface', style } as const;

  return (
    <View style={[styles.column, { top }]}>
      <RoundButton
        {...appearance}
        icon="walk"
        label={t('map.controls.walker')}
        onPress={onShowWalker}
      />
      <RoundButton
        {...appearance}
        icon="fit-to-screen-outline"
        label={t('map.controls.route')}
        onPress={onShowRoute}
      />
      <RoundButton
        {...appearance}
        icon="format-list-bulleted"
        label={t('map.controls.list')}
        onPress={onShowList}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { position: 'absolute', right: spacing.large, gap: spacing.small },
  button: { borderRadius: radii.button },
});
