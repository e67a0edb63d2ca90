import type { ReactNode } from 'react';

import { AppText, useAnnouncement } from '../../../shared/components';

/** A sheet is not a new screen, so screen readers would not announce its title by themselves. */
export function SheetTitle({ title }: { title: string }): ReactNode {
  useAnnouncement(title);

  return (
    <AppText role="heading" variant="headline">
      {title}
    </AppText>
  );
}
