import type { OpenSocket, SocketListeners } from '../src/services/socket';

export interface FakeSocket {
  url: string;
  token: string;
  listeners: SocketListeners;
  isClosed: boolean;
}

interface FakeSockets {
  openSocket: OpenSocket;
  /** Every socket that was opened, oldest first. */
  sockets: FakeSocket[];
  getLatestSocket: () => FakeSocket;
}

export function createFakeSockets(): FakeSockets {
  const sockets: FakeSocket[] = [];
  return {
    sockets,
    openSocket(url, token, listeners) {
      const socket = { url, token, listeners, isClosed: false };
      sockets.push(socket);
      return {
        close() {
          socket.isClosed = true;
        },
      };
    },
    getLatestSocket() {
      const socket = sockets.at(-1);
      if (!socket) {
        throw new Error('openSocket has not been called');
      }
      return socket;
    },
  };
}
