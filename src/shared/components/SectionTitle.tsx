import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../design';
import { AppText } from './AppText';

export function SectionTitle({ title }: { title: string }): ReactNode {
  return (
    <AppText role="heading" variant="title" style={styles.title}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({ title: { marginTop: spacing.tiny } });
