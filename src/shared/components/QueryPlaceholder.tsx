import type { ReactNode } from 'react';

import type { ErrorCode } from '../errors';
import { LoadFailure } from './LoadFailure';
import { Skeleton } from './Skeleton';

interface QueryPlaceholderProps {
  errorCode?: ErrorCode | null;
  rowCount?: number;
  onRetry: () => Promise<unknown>;
}

/** Stands in for the result of a query that is still running or has failed. */
export function QueryPlaceholder({
  errorCode,
  rowCount = 5,
  onRetry,
}: QueryPlaceholderProps): ReactNode {
  return errorCode ? (
    <LoadFailure errorCode={errorCode} onRetry={onRetry} />
  ) : (
    <Skeleton rowCount={rowCount} />
  );
}
