import type { ReactNode } from 'react';

import { Icon, type IconName, IconTile, ListRow } from '../../../shared/components';
import { useOnlineGuard } from '../hooks/useOnlineGuard';

interface OptionRowProps {
  icon: IconName;
  title: string;
  isDestructive?: boolean;
  /** Called only while the phone is online. */
  onPress: () => void;
}

export function OptionRow({
  icon,
  title,
  isDestructive = false,
  onPress,
}: OptionRowProps): ReactNode {
  const runIfOnline = useOnlineGuard();
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={isDestructive ? 'error' : 'positive'} />}
      title={title}
      titleColor={isDestructive ? 'error' : 'text'}
      accessory={<Icon name="chevron-right" color="secondaryText" />}
      onPress={() => runIfOnline(onPress)}
    />
  );
}
