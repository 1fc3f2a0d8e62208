import { STATUS_CODES, type IncomingMessage, type Server } from 'node:http';
import type { Duplex } from 'node:stream';
import { sql } from 'drizzle-orm';
import { WebSocketServer, type WebSocket } from 'ws';
import { sessions } from '../db/schema/auth.ts';
import type { Dependencies } from '../dependencies.ts';
import type { FindSession } from '../http/session.ts';
import { startRepeating, type Stoppable } from '../jobs/periodic-task.ts';
import { startEventListener } from './event-listener.ts';
import { createSocketHub, SESSION_ENDED_CLOSE_CODE, type LoadFrame } from './socket-hub.ts';

const SOCKET_PATH = '/events';
const HEARTBEAT_INTERVAL_MS = 25_000;
const HEARTBEAT_FRAME = JSON.stringify({ type: 'heartbeat' });
/** The app reconnects and refetches after this code. */
const SERVICE_RESTART_CLOSE_CODE = 1012;

function refuseUpgrade(connection: Duplex, status: number): void {
  connection.end(
    `HTTP/1.1 ${status} ${STATUS_CODES[status] ?? ''}\r\nConnection: close\r\n\r\n`,
    () => connection.destroy(),
  );
}

export async function startSocketServer(
  {
    settings,
    database,
    logger,
    backgroundTasks,
  }: Pick<Dependencies, 'settings' | 'database' | 'logger' | 'backgroundTasks'>,
  httpServer: Server,
  { findSession, loadFrame }: { findSession: FindSession; loadFrame: LoadFrame },
): Promise<Stoppable> {
  // Clients send no data frames, so a small maxPayload is enough.
  const socketServer = new WebSocketServer({
    noServer: true,
    clientTracking: false,
    maxPayload: 1024,
  });
  const hub = createSocketHub(backgroundTasks, loadFrame);
  const socketsAwaitingPong = new WeakSet<WebSocket>();

  function logSocketError(error: Error): void {
    logger.debug({ err: error }, 'socket failed');
  }

  async function acceptUpgrade(
    request: IncomingMessage,
    connection: Duplex,
    head: Buffer,
  ): Promise<void> {
    const session = await findSession(request.headers.authorization);
    if (!session) {
      refuseUpgrade(connection, 401);
      return;
    }
    socketServer.handleUpgrade(request, connection, head, (socket) => {
      socket.on('error', logSocketError);
      socket.on('pong', () => socketsAwaitingPong.delete(socket));
      hub.addClient({ socket, session });
    });
  }

  async function sendHeartbeats(): Promise<void> {
    const clients = hub.listClients();
    if (clients.length === 0) return;
    // A session.ended event is lost if its process is killed before publishing it.
    const sessionIds = clients.map(({ session }) => session.id);
    const activeSessions = await database
      .select({ id: sessions.id })
      .from(sessions)
      .where(sql`${sessions.id} = any(${sql.param(sessionIds)})`);
    const activeSessionIds = new Set(activeSessions.map(({ id }) => id));

    for (const { socket, session } of clients) {
      if (!activeSessionIds.has(session.id)) {
        socket.close(SESSION_ENDED_CLOSE_CODE);
      } else if (socketsAwaitingPong.has(socket)) {
        socket.terminate();
      } else {
        socketsAwaitingPong.add(socket);
        socket.ping();
        // React Native does not expose pings, so the app detects a dead connection by this frame.
        socket.send(HEARTBEAT_FRAME);
      }
    }
  }

  function closeAllSockets(): void {
    for (const { socket } of hub.listClients()) socket.close(SERVICE_RESTART_CLOSE_CODE);
  }

  httpServer.on('upgrade', (request, connection, head) => {
    connection.on('error', logSocketError);
    if (request.url !== SOCKET_PATH) {
      refuseUpgrade(connection, 404);
      return;
    }
    acceptUpgrade(request, connection, head).catch((error: unknown) => {
      logger.error({ err: error }, 'socket handshake failed');
      refuseUpgrade(connection, 503);
    });
  });

  const listener = await startEventListener(settings.databaseUrl, logger, {
    onEvent: (event) => {
      hub.dispatchEvent(event);
    },
    onReconnect: closeAllSockets,
  });
  const heartbeat = startRepeating(
    logger,
    'socket-heartbeat',
    HEARTBEAT_INTERVAL_MS,
    sendHeartbeats,
  );

  return {
    async stop() {
      await Promise.all([listener.stop(), heartbeat.stop()]);
      socketServer.close();
      for (const { socket } of hub.listClients()) socket.terminate();
    },
  };
}
