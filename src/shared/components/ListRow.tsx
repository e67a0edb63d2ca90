import type { ReactNode } from 'react';
import {
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';

import { type ColorName, spacing } from '../design';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  description?: string;
  titleColor?: ColorName;
  leading?: ReactNode;
  /** Figures or badges. They move below the title when both do not fit on one line. */
  value?: ReactNode;
  /** A chevron or switch, which stays at the end of the row. */
  accessory?: ReactNode;
  onPress?: () => unknown;
  /** Makes a pressable row a switch for screen readers. */
  isChecked?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ListRow({
  title,
  description,
  titleColor,
  leading,
  value,
  accessory,
  onPress,
  isChecked,
  style,
}: ListRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const content = (
    <>
      {leading}
      <View style={styles.columns}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText variant="title" color={titleColor}>
            {title}
          </AppText>
          {description !== undefined && (
            <AppText variant="caption" color="secondaryText">
              {description}
            </AppText>
          )}
        </View>
        {value}
      </View>
      {accessory}
    </>
  );

  if (!onPress) {
    return (
      <View accessible style={[styles.row, style]}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={[styles.row, style]}
    >
      {content}
    </Touchable>
  );
}

const MIN_TEXT_WIDTH = 104;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingHorizontal: spacing.large,
    paddingVertical: 10,
  },
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.medium,
    rowGap: spacing.tiny,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
