import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText, Touchable } from '../../../shared/components';
import { radii, spacing, useAppTheme } from '../../../shared/design';

interface SegmentedControlProps<Value extends string> {
  segments: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** Paper's SegmentedButtons truncate their labels; these segments stack at large text sizes. */
export function SegmentedControl<Value extends string>({
  segments,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors, dark } = useAppTheme();
  // The selected segment is the lighter one in both themes.
  const trackColor = dark ? colors.surface : colors.divider;
  const selectedColor = dark ? colors.divider : colors.surface;

  return (
    <View role="tablist" style={[styles.track, { backgroundColor: trackColor }]}>
      {segments.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            // iOS has no tab trait, so VoiceOver would read a tab as plain text.
            role={Platform.OS === 'ios' ? 'button' : 'tab'}
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={[styles.segment, isSelected && { backgroundColor: selectedColor }]}
          >
            <AppText variant="title" color={isSelected ? 'text' : 'secondaryText'} align="center">
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const TRACK_PADDING = radii.button - radii.inset;

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderRadius: radii.button,
  },
  segment: {
    flexGrow: 1,
    minWidth: '49%',
    justifyContent: 'center',
    paddingHorizontal: spacing.small,
    borderRadius: radii.inset,
  },
});
