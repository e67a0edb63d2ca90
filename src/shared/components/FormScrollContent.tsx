import { type ReactNode, useCallback, useEffect, useRef } from 'react';
import { Keyboard, type ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';

import { spacing } from '../design';
import { ScrollContent } from './ScrollContent';

interface FormScrollContentProps extends Pick<ScrollViewProps, 'contentContainerStyle'> {
  /** The content above the form, which scrolls out of view to make room for the keyboard. */
  header: ReactNode;
  /** The fields and their buttons. */
  children: ReactNode;
}

/** Scrolls the form into view when the keyboard opens. The system reveals at most the field. */
export function FormScrollContent({
  header,
  contentContainerStyle,
  children,
}: FormScrollContentProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const formOffsetRef = useRef(0);

  const revealForm = useCallback(() => {
    if (Keyboard.isVisible()) scrollViewRef.current?.scrollTo({ y: formOffsetRef.current });
  }, []);

  // The view shrinks before this event on iOS, and after it on Android, which `onLayout` covers.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealForm);
    return () => subscription.remove();
  }, [revealForm]);

  return (
    <ScrollContent
      ref={scrollViewRef}
      contentContainerStyle={contentContainerStyle}
      onLayout={revealForm}
    >
      {header}
      <View
        style={styles.form}
        onLayout={({ nativeEvent }) => {
          formOffsetRef.current = nativeEvent.layout.y;
        }}
      >
        {children}
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ form: { gap: spacing.medium } });
