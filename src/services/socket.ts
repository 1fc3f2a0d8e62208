export interface SocketListeners {
  onOpen: () => void;
  onMessage: (data: string) => void;
  onClose: (code: number) => void;
}

export interface Socket {
  /** Closes the connection. No listener is called afterwards. */
  close(): void;
}

export type OpenSocket = (url: string, token: string, listeners: SocketListeners) => Socket;

// React Native's constructor takes a third parameter that the DOM typings do not declare.
const NativeWebSocket: new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket = globalThis.WebSocket;

export function attachSocketListeners(webSocket: WebSocket, listeners: SocketListeners): Socket {
  webSocket.onopen = listeners.onOpen;
  webSocket.onmessage = (event): void => listeners.onMessage(String(event.data));
  webSocket.onclose = (event): void => listeners.onClose(event.code);

  return {
    close() {
      webSocket.onopen = null;
      webSocket.onmessage = null;
      webSocket.onclose = null;
      webSocket.close();
    },
  };
}

export function openNativeSocket(url: string, token: string, listeners: SocketListeners): Socket {
  const headers = { Authorization: `Bearer ${token}` };
  return attachSocketListeners(new NativeWebSocket(url, undefined, { headers }), listeners);
}
