import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errors';
import { EmptyState, Screen } from '../../components/ui';
import { useServices } from '../../services/services';
import { endSession, useSessionStore } from '../../stores/sessionStore';

interface FatalErrorScreenProps {
  error: unknown;
  onRetry: () => unknown;
}

/** Replaces the whole app after a render error, or when the current user cannot be loaded. */
export function FatalErrorScreen({ error, onRetry }: FatalErrorScreenProps): ReactElement {
  const { t } = useTranslation();
  const { crashReporter, signedOutTokenStorage } = useServices();
  const token = useSessionStore((session) => session.token);

  async function signOut(sessionToken: string): Promise<void> {
    await signedOutTokenStorage
      .writeToken(sessionToken)
      .catch((storageError: unknown) => crashReporter.reportError(storageError));
    endSession();
  }

  return (
    <Screen testID="fatal-error-screen">
      <EmptyState
        icon="construct"
        title={t('fatalError.title')}
        message={getErrorMessage(error)}
        action={{ label: t('actions.retry'), onPress: onRetry }}
        secondaryAction={
          token ? { label: t('fatalError.signOut'), onPress: () => signOut(token) } : undefined
        }
      />
    </Screen>
  );
}
