import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../design';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Panel } from './Panel';

interface MessagePanelProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** An empty, finished or failed state. */
export function MessagePanel({
  icon,
  title,
  message,
  tone,
  children,
}: MessagePanelProps): ReactNode {
  return (
    <Panel>
      <View style={styles.summary}>
        <IconTile icon={icon} tone={tone} isLarge />
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="secondaryText" align="center">
            {message}
          </AppText>
        )}
      </View>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.small, paddingTop: spacing.tiny },
});
