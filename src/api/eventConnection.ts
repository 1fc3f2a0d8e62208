import type { OpenSocket, Socket } from '../services/socket';
import { writeAppLog } from '../utils/appLog';
import { REQUEST_TIMEOUT_MS } from './client';

export const SESSION_ENDED_CLOSE_CODE = 4401;

// The server sends a heartbeat every 25 s, so this allows one to be late or lost.
export const HEARTBEAT_TIMEOUT_MS = 60_000;

export const INITIAL_RECONNECT_DELAY_MS = 1_000;
export const MAX_RECONNECT_DELAY_MS = 30_000;

interface EventConnectionOptions {
  serverUrl: string;
  token: string;
  openSocket: OpenSocket;
  /** Called after every successful handshake. Events sent while disconnected are not replayed. */
  onConnect: () => void;
  onMessage: (data: string) => void;
  onSessionEnd: () => void;
}

/** Exponential backoff with jitter, so that phones do not all reconnect at once after a restart. */
function getReconnectDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(
    INITIAL_RECONNECT_DELAY_MS * 2 ** failureCount,
    MAX_RECONNECT_DELAY_MS,
  );
  return Math.round(maxDelayMs * (0.5 + Math.random() / 2));
}

/** Keeps a WebSocket to `GET /events` open until the returned function is called. */
export function openEventConnection(options: EventConnectionOptions): () => void {
  const url = `${options.serverUrl.replace(/^http/, 'ws')}/events`;
  let socket: Socket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeSocket(): void {
    clearTimeout(timer);
    socket?.close();
  }

  function scheduleReconnect(reason: string): void {
    closeSocket();
    const delayMs = getReconnectDelayMs(failureCount);
    failureCount += 1;
    writeAppLog('warn', `Socket disconnected (${reason}), reconnecting in ${delayMs} ms`);
    restartTimer(connectSocket, delayMs);
  }

  function restartHeartbeatTimeout(): void {
    restartTimer(() => scheduleReconnect('heartbeat timeout'), HEARTBEAT_TIMEOUT_MS);
  }

  function connectSocket(): void {
    restartTimer(() => scheduleReconnect('handshake timeout'), REQUEST_TIMEOUT_MS);
    socket = options.openSocket(url, options.token, {
      onOpen() {
        failureCount = 0;
        writeAppLog('info', 'Socket connected');
        restartHeartbeatTimeout();
        options.onConnect();
      },
      onMessage(data) {
        restartHeartbeatTimeout();
        options.onMessage(data);
      },
      onClose(code) {
        if (code === SESSION_ENDED_CLOSE_CODE) {
          closeSocket();
          options.onSessionEnd();
        } else {
          scheduleReconnect(`close code ${code}`);
        }
      },
    });
  }

  connectSocket();
  return closeSocket;
}
