import { useIsFocused } from '@react-navigation/native';
import { StatusBar, type StatusBarStyle } from 'expo-status-bar';
import type { ReactNode } from 'react';

/** Tabs stay mounted, so only the focused screen may override the theme's status bar style. */
export function ScreenStatusBar({ style }: { style: StatusBarStyle }): ReactNode {
  return useIsFocused() ? <StatusBar style={style} /> : null;
}
