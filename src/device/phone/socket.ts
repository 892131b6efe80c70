import type { OpenSocket, SocketConnection, SocketHandlers } from '../adapters';

/** React Native's constructor takes headers as a third argument, which the DOM types lack. */
const NativeWebSocket: new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket = WebSocket;

export function attachSocketHandlers(
  socket: WebSocket,
  handlers: SocketHandlers,
): SocketConnection {
  socket.onopen = () => handlers.onOpen();
  socket.onmessage = (event) => handlers.onMessage(String(event.data));
  socket.onclose = () => handlers.onClose();
  return socket;
}

export const openSocket: OpenSocket = (url, token, handlers) => {
  const headers = { Authorization: `Bearer ${token}` };
  return attachSocketHandlers(new NativeWebSocket(url, undefined, { headers }), handlers);
};
