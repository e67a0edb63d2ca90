import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../design';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message }: { message: string }): ReactNode {
  useAnnouncement(message);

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
