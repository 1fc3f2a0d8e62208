import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errors';
import { EmptyState, Screen } from '../../components/ui';
import { useEndSession } from '../../hooks/auth/useEndSession';
import { useSessionStore } from '../../stores/sessionStore';

interface FatalErrorScreenProps {
  error: unknown;
  onRetry: () => unknown;
}

/** Replaces the whole app after a render error, or when the current user cannot be loaded. */
export function FatalErrorScreen({ error, onRetry }: FatalErrorScreenProps): ReactElement {
  const { t } = useTranslation();
  const hasSession = useSessionStore((session) => session.token !== null);
  const endCurrentSession = useEndSession();
  const signOutAction = { label: t('fatalError.signOut'), onPress: () => endCurrentSession() };

  return (
    <Screen testID="fatal-error-screen">
      <EmptyState
        icon="construct"
        title={t('fatalError.title')}
        message={getErrorMessage(error)}
        action={{ label: t('actions.retry'), onPress: onRetry }}
        secondaryAction={hasSession ? signOutAction : undefined}
      />
    </Screen>
  );
}
