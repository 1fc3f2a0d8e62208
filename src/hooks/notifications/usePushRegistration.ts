import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { registerDeviceToken } from '../../api/generated';
import type { PushToken } from '../../services/pushService';
import { useServices } from '../../services/services';
import { updatePreferences, usePreferencesStore } from '../../stores/preferencesStore';
import { writeAppLog } from '../../utils/appLog';
import { useIsInForeground } from '../useIsInForeground';
import { useIsOnline } from '../useIsOnline';
import { usePushPermission } from './usePushPermission';

/** Asks for the push permission once per phone, and keeps the session's device token current on the server. */
export function usePushRegistration(): void {
  const { push } = useServices();
  const { permission, requestPermission } = usePushPermission();
  const hasRequestedPermission = usePreferencesStore(
    (preferences) => preferences.hasRequestedPushPermission,
  );
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();
  const { mutate: registerToken } = useMutation({
    mutationFn: async (changedToken: PushToken | null) =>
      registerDeviceToken({ body: changedToken ?? (await push.getToken()) }),
    onError: (error) => writeAppLog('warn', `Push registration failed: ${error.message}`),
  });

  // Android allows one more prompt after a refusal. It is kept for the button in Settings.
  useEffect(() => {
    if (permission !== 'requestable' || hasRequestedPermission) return;
    updatePreferences({ hasRequestedPushPermission: true });
    requestPermission();
  }, [permission, hasRequestedPermission, requestPermission]);

  // Registering on each return to the foreground also repeats an attempt that failed.
  useEffect(() => {
    if (permission !== 'granted' || !isOnline || !isInForeground) return undefined;
    registerToken(null);
    return push.subscribeToTokenChanges(registerToken);
  }, [permission, isOnline, isInForeground, push, registerToken]);
}
