import { attachSocketListeners, type Socket, type SocketListeners } from '../src/services/socket';

/** A browser cannot set handshake headers. The dev server converts `?token=` to the header. */
export function openBrowserSocket(url: string, token: string, listeners: SocketListeners): Socket {
  return attachSocketListeners(
    new WebSocket(`${url}?token=${encodeURIComponent(token)}`),
    listeners,
  );
}
