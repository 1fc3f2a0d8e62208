import { once } from 'node:events';
import pRetry from 'p-retry';
import pg from 'pg';
import type { Logger } from 'pino';
import { z } from 'zod';
import type { Stoppable } from '../jobs/periodic-task.ts';
import { busEventSchema, EVENT_CHANNEL, type BusEvent } from './event-bus.ts';

export const LISTENER_APPLICATION_NAME = 'foyer-event-listener';
const RECONNECT_DELAY_MS = 500;

const payloadSchema = z.array(z.unknown());

interface EventHandlers {
  onEvent(event: BusEvent): void;
  /** PostgreSQL does not replay the events that were published while the connection was down. */
  onReconnect(): void;
}

/** Receives every process's events on one dedicated connection, which it reopens if it drops. */
export async function startEventListener(
  connectionString: string,
  logger: Logger,
  handlers: EventHandlers,
): Promise<Stoppable> {
  const stopController = new AbortController();
  const { signal } = stopController;

  function dispatchNotification({ payload = '[]' }: pg.Notification): void {
    for (const item of payloadSchema.parse(JSON.parse(payload))) {
      // During an upgrade, a newer process can publish an event type that this one does not know.
      const { data: event } = busEventSchema.safeParse(item);
      if (event) handlers.onEvent(event);
    }
  }

  async function openConnection(): Promise<pg.Client> {
    const newClient = new pg.Client({
      connectionString,
      application_name: LISTENER_APPLICATION_NAME,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
    });
    newClient.on('error', (error) => {
      logger.warn({ err: error }, 'event listener connection failed');
    });
    newClient.on('notification', dispatchNotification);
    await newClient.connect();
    try {
      await newClient.query(`listen ${EVENT_CHANNEL}`);
    } catch (error) {
      await newClient.end();
      throw error;
    }
    return newClient;
  }

  let client = await openConnection();

  async function reconnectUntilStopped(): Promise<void> {
    try {
      for (;;) {
        await once(client, 'error', { signal });
        await client.end();
        client = await pRetry(openConnection, {
          forever: true,
          factor: 1,
          minTimeout: RECONNECT_DELAY_MS,
          signal,
        });
        handlers.onReconnect();
      }
    } catch (error) {
      if (!signal.aborted) throw error;
    }
  }

  const reconnectLoop = reconnectUntilStopped();
  return {
    async stop() {
      stopController.abort();
      await reconnectLoop;
      await client.end();
    },
  };
}
