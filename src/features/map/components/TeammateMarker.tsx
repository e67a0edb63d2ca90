import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Avatar } from '../../../shared/components';
import { dimensions, radii, spacing, useAppTheme } from '../../../shared/design';

const AVATAR_SIZE = 28;

interface TeammateMarkerProps {
  name: string;
  otherCount: number;
}

/**
 * Points at the route with its top right corner, so that it covers neither the line nor a pin.
 * Android clips a marker to its bounds, so it has an outline instead of a shadow.
 */
export function TeammateMarker({ name, otherCount }: TeammateMarkerProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View collapsable={false} style={styles.marker}>
      <View style={[styles.outline, { backgroundColor: colors.secondaryText }]}>
        <Avatar name={name} size={AVATAR_SIZE} />
      </View>
      {otherCount > 0 && (
        <View style={[styles.count, { backgroundColor: colors.text }]}>
          <AppText variant="tab" color="surface" allowFontScaling={false}>
            +{otherCount}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { width: dimensions.touchTarget, height: dimensions.touchTarget, alignItems: 'flex-end' },
  outline: { margin: 2, padding: 1.5, borderRadius: radii.card, borderTopRightRadius: 0 },
  count: {
    position: 'absolute',
    left: 0,
    bottom: 2,
    paddingHorizontal: spacing.tiny,
    borderRadius: radii.round,
  },
});
