import type { ReactNode } from 'react';

export function JourneyMapScreen(): ReactNode {
  return null;
}
