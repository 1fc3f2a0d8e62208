import { useEffect } from 'react';

import { startOutboxSender } from '../../api/outboxSender';
import { upsertCachedMessage } from '../../api/threadCache';
import { useServices } from '../../services/services';
import { subscribeToSessionEnd } from '../../stores/sessionStore';
import { useCurrentUser } from '../useCurrentUser';
import { useServerEvent } from '../useServerEvent';

/** Sends the outbox and keeps cached threads current, whichever screen is open. */
export function useThreadSync(): void {
  const { deviceFiles } = useServices();
  const userId = useCurrentUser().id;

  useEffect(() => startOutboxSender(deviceFiles, userId), [deviceFiles, userId]);
  useEffect(() => subscribeToSessionEnd(() => void deviceFiles.clearDownloads()), [deviceFiles]);
  useServerEvent('message.created', ({ message }) => upsertCachedMessage(message));
  useServerEvent('message.updated', ({ message }) => upsertCachedMessage(message));
}
