import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { spacing } from '../design';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function FieldError({ message }: { message: string }): ReactNode {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return (
    <View accessible role="alert" style={styles.row}>
      <Icon name="alert-circle" color="error" size="medium" />
      <AppText color="error">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
});
