import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { useServices } from '../../services/services';

const STALE_INDEX_MESSAGE = 'index out of bounds, not enough layouts';

/** Passes any other error to the app's boundary, because a remounted list would throw it again. */
function StaleIndexFallback({ error }: FallbackProps): null {
  if (error instanceof Error && error.message === STALE_INDEX_MESSAGE) return null;
  throw error;
}

/**
 * When a FlashList loses rows, a pooled cell can keep an index beyond the new length, which throws:
 * https://github.com/Shopify/flash-list/issues/2440. This reports the error and remounts only the
 * list. Disabling the pool is no remedy, as a list can then return blank from another screen.
 */
export function ListErrorBoundary({ children }: PropsWithChildren): ReactElement {
  const { crashReporter } = useServices();
  const [remountCount, setRemountCount] = useState(0);

  function handleError(error: unknown): void {
    crashReporter.reportError(error);
    setRemountCount((count) => count + 1);
  }

  return (
    <ErrorBoundary key={remountCount} FallbackComponent={StaleIndexFallback} onError={handleError}>
      {children}
    </ErrorBoundary>
  );
}
