import type { FetchStatus } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { SkeletonList } from './Skeleton';

interface QueryContentProps<Data> {
  query: {
    data: Data | undefined;
    error: unknown;
    fetchStatus: FetchStatus;
    refetch: () => unknown;
  };
  skeleton?: ReactNode;
  /** Uses the compact error and offline states, for a sheet or one section of a screen. */
  isCompact?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders the query's data, cached or fresh, and otherwise its offline, error or loading state. */
export function QueryContent<Data>({
  query,
  skeleton = <SkeletonList />,
  isCompact,
  children,
}: QueryContentProps<Data>): ReactNode {
  const { t } = useTranslation('ui');
  const isOnline = useIsOnline();

  if (query.data !== undefined) return children(query.data);
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline"
        variant="neutral"
        title={t('offline.title')}
        message={t('offline.message')}
        isCompact={isCompact}
      />
    );
  }
  if (query.error) {
    return (
      <ErrorState
        error={query.error}
        onRetry={() => query.refetch()}
        isRetrying={query.fetchStatus === 'fetching'}
        isCompact={isCompact}
      />
    );
  }
  return skeleton;
}
