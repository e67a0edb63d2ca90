import type { ComponentPropsWithRef, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../design';

/** The scrolling body of a screen without a tab bar. Its end stays clear of the home indicator. */
export function ScrollContent({
  contentContainerStyle,
  ...props
}: ComponentPropsWithRef<typeof ScrollView>): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.large;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.large, gap: spacing.medium },
});
