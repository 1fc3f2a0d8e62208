import type { ReactElement } from 'react';

import { Screen, Spinner, Wordmark } from '../../components/ui';

/** Shown while the current user loads for the first time in a session. */
export function LoadingScreen(): ReactElement {
  return (
    <Screen testID="loading-screen" className="items-center justify-center gap-6">
      <Wordmark size={56} />
      <Spinner />
    </Screen>
  );
}
