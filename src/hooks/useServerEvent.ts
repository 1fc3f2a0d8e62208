import { useEffect, useEffectEvent } from 'react';

import {
  subscribeToServerEvent,
  type ServerEventOfType,
  type ServerEventType,
} from '../api/serverEvents';

/** Calls the latest `handler` for each server event of `type` while the component is mounted. */
export function useServerEvent<Type extends ServerEventType>(
  type: Type,
  handler: (event: ServerEventOfType<Type>) => void,
): void {
  const handleEvent = useEffectEvent(handler);
  useEffect(() => subscribeToServerEvent(type, (event) => handleEvent(event)), [type]);
}
