import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText } from '../../../shared/components';

/** A sheet is not a new screen, so screen readers would not announce its title by themselves. */
export function SheetTitle({ title }: { title: string }): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <AppText role="heading" variant="headline">
      {title}
    </AppText>
  );
}
