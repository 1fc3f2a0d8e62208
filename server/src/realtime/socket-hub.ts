import type { WebSocket } from 'ws';
import type { Session } from '../http/session.ts';
import type { BackgroundTasks } from '../jobs/background-tasks.ts';
import { createGroupedQueue } from '../jobs/grouped-queue.ts';
import type { BusEvent, ChangeEvent } from './event-bus.ts';

export const SESSION_ENDED_CLOSE_CODE = 4401;

/** Returns the frame to send for an event, or undefined if its row no longer exists. */
export type LoadFrame = (event: ChangeEvent) => Promise<object | undefined>;

interface SocketClient {
  socket: WebSocket;
  session: Session;
}

/** This process's open sockets, grouped by business. */
interface SocketHub {
  addClient(client: SocketClient): void;
  listClients(): SocketClient[];
  dispatchEvent(event: BusEvent): void;
}

export function createSocketHub(backgroundTasks: BackgroundTasks, loadFrame: LoadFrame): SocketHub {
  const clientsByBusinessId = new Map<string, Set<SocketClient>>();
  // One frame at a time per business, so that older data never follows newer data.
  const frameQueue = createGroupedQueue(1);

  async function broadcastEvent(clients: Set<SocketClient>, event: ChangeEvent): Promise<void> {
    const frame = await loadFrame(event);
    if (!frame) return;
    const data = JSON.stringify(frame);
    for (const { socket } of clients) socket.send(data);
  }

  return {
    addClient(client) {
      const { businessId } = client.session;
      const clients = clientsByBusinessId.get(businessId) ?? new Set();
      clientsByBusinessId.set(businessId, clients.add(client));
      client.socket.once('close', () => {
        clients.delete(client);
        if (clients.size === 0) clientsByBusinessId.delete(businessId);
      });
    },
    listClients: () => [...clientsByBusinessId.values()].flatMap((clients) => [...clients]),
    dispatchEvent(event) {
      const clients = clientsByBusinessId.get(event.businessId);
      if (!clients) return;
      if (event.type === 'session.ended') {
        for (const { socket, session } of clients) {
          if (session.id === event.id) socket.close(SESSION_ENDED_CLOSE_CODE);
        }
        return;
      }
      backgroundTasks.start('broadcast-event', () =>
        frameQueue.run(event.businessId, JSON.stringify(event), () =>
          broadcastEvent(clients, event),
        ),
      );
    },
  };
}
