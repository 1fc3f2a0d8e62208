import { useEffect } from 'react';

import { openEventConnection } from '../../api/eventConnection';
import { CURRENT_USER_QUERY_KEY, queryClient } from '../../api/queryClient';
import { dispatchServerEvent } from '../../api/serverEvents';
import { useServices } from '../../services/services';
import { expireSession, useSessionStore } from '../../stores/sessionStore';
import { useIsInForeground } from '../useIsInForeground';
import { useIsOnline } from '../useIsOnline';
import { useServerEvent } from '../useServerEvent';

/** Keeps the event socket open while the app is online and in the foreground. */
export function useEventConnection(): void {
  const { serverUrl, openSocket } = useServices();
  const token = useSessionStore((session) => session.token);
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();

  useEffect(() => {
    if (token === null || !isOnline || !isInForeground) {
      return;
    }
    return openEventConnection({
      serverUrl,
      token,
      openSocket,
      // This restarts a refetch in progress, whose response may predate a missed event.
      onConnect: () => void queryClient.invalidateQueries(),
      // eslint-disable-next-line @typescript-eslint/no-unsafe-argument -- Frames follow openapi.json, like HTTP responses.
      onMessage: (data) => dispatchServerEvent(JSON.parse(data)),
      onSessionEnd: expireSession,
    });
  }, [serverUrl, openSocket, token, isOnline, isInForeground]);

  // The first element of a query key is the name of the resource that the query reads.
  useServerEvent('resource.changed', ({ resource }) => {
    void queryClient.invalidateQueries({ queryKey: [resource] });
    if (resource === 'business' || resource === 'team') {
      void queryClient.invalidateQueries({ queryKey: CURRENT_USER_QUERY_KEY });
    }
  });
}
