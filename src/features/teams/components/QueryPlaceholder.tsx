import type { ReactNode } from 'react';

import { LoadFailure, Skeleton } from '../../../shared/components';
import type { ErrorCode } from '../../../shared/errors';

interface QueryPlaceholderProps {
  errorCode?: ErrorCode;
  onRetry: () => Promise<unknown>;
}

/** Stands in for the result of a query that is still running or has failed. */
export function QueryPlaceholder({ errorCode, onRetry }: QueryPlaceholderProps): ReactNode {
  return errorCode ? (
    <LoadFailure errorCode={errorCode} onRetry={onRetry} />
  ) : (
    <Skeleton rowCount={5} />
  );
}
