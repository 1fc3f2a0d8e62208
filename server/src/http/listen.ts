import { once } from 'node:events';
import type { Server as HttpServer } from 'node:http';
import type { Server } from 'node:net';

const CLOSE_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 50;

/** Returns the port in use, which the system chooses if `port` is 0. */
export async function listenOnPort(server: Server, port: number, host: string): Promise<number> {
  await once(server.listen(port, host), 'listening');
  const address = server.address();
  if (address === null || typeof address === 'string') {
    throw new Error(`expected a TCP address for host ${host}, received ${String(address)}`);
  }
  return address.port;
}

/** Accepts no new request, and gives those in progress CLOSE_TIMEOUT_MS to finish. */
export async function closeHttpServer(httpServer: HttpServer): Promise<void> {
  // A keep-alive connection that is busy when close() is called would otherwise stay open.
  const idleTimer = setInterval(() => {
    httpServer.closeIdleConnections();
  }, IDLE_CHECK_INTERVAL_MS);
  const closeTimer = setTimeout(() => {
    httpServer.closeAllConnections();
  }, CLOSE_TIMEOUT_MS);
  await once(httpServer.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(closeTimer);
}
