import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SceneScrollView } from '../../../shared/components';

const MIN_WINDOW_HEIGHT_FOR_SCENE = 700;

/** Omits the illustration on a short screen, where it would push the guidance out of view. */
export function ConnectScrollView({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();

  if (height >= MIN_WINDOW_HEIGHT_FOR_SCENE) return <SceneScrollView>{children}</SceneScrollView>;
  return <ScrollView style={{ marginTop: insets.top }}>{children}</ScrollView>;
}
