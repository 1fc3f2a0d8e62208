import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errors';
import { Notice } from './Banner';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
  title?: string;
  isRetrying?: boolean;
  isCompact?: boolean;
}

/** Replaces content that failed to load. The compact form leaves the primary button to its screen. */
export function ErrorState({
  error,
  onRetry,
  title,
  isRetrying,
  isCompact,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation(['ui', 'common']);
  return (
    <EmptyState
      icon="alert-circle"
      variant="danger"
      title={title ?? t('errorTitle')}
      message={getErrorMessage(error)}
      action={{
        label: t('common:actions.retry'),
        onPress: onRetry,
        isLoading: isRetrying,
        variant: isCompact ? 'secondary' : 'primary',
      }}
      isCompact={isCompact}
    />
  );
}

/** The reason why a form was not saved. Renders nothing without a `message`. */
export function FormError({ message }: { message: string | undefined }): ReactElement | null {
  return message === undefined ? null : (
    <Notice isAnnounced variant="danger" icon="alert-circle" title={message} testID="form-error" />
  );
}
