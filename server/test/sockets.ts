import { once } from 'node:events';
import { WebSocket } from 'ws';
import type { TestServer } from './test-server.ts';

interface TestSocket {
  /** The frames received so far. Assert on it with `expect.poll`. */
  events: unknown[];
  closeCode: Promise<number>;
}

export async function openSocket({ url }: TestServer, token: string): Promise<TestSocket> {
  const socket = new WebSocket(`${url}/events`, { headers: { authorization: `Bearer ${token}` } });
  const events: unknown[] = [];
  socket.on('message', (data: Buffer) => events.push(JSON.parse(data.toString())));
  const closeCode = new Promise<number>((resolve) => socket.once('close', resolve));
  await once(socket, 'open');
  return { events, closeCode };
}
