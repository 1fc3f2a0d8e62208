import type { ServerEvent } from './generated';

export type ServerEventType = ServerEvent['type'];

export type ServerEventOfType<Type extends ServerEventType> = ServerEvent & { type: Type };

const listeners = new Set<(event: ServerEvent) => void>();

function hasType<Type extends ServerEventType>(
  event: ServerEvent,
  type: Type,
): event is ServerEventOfType<Type> {
  return event.type === type;
}

/** Calls `handler` for each server event of `type`. Returns the unsubscribe function. */
export function subscribeToServerEvent<Type extends ServerEventType>(
  type: Type,
  handler: (event: ServerEventOfType<Type>) => void,
): () => void {
  function handleEvent(event: ServerEvent): void {
    if (hasType(event, type)) {
      handler(event);
    }
  }
  listeners.add(handleEvent);
  return () => {
    listeners.delete(handleEvent);
  };
}

export function dispatchServerEvent(event: ServerEvent): void {
  listeners.forEach((listener) => listener(event));
}
