import type { ClientMessage, ServerMessage } from '@/api';
import type { OpenSocket, SocketHandlers } from '@/device';

/** The server's end of the socket. A connection stays pending until `accept` is called. */
export function createFakeSocket() {
  const tokens: string[] = [];
  const sentMessages: ClientMessage[] = [];
  let handlers: SocketHandlers | null = null;

  const openSocket: OpenSocket = (_url, token, newHandlers) => {
    tokens.push(token);
    handlers = newHandlers;
    return {
      send: (data) => void sentMessages.push(JSON.parse(data)),
      close() {
        handlers = null;
      },
    };
  };

  return {
    openSocket,
    /** The token of each connection attempt. */
    tokens,
    sentMessages,
    isConnected: () => handlers !== null,
    accept: () => handlers?.onOpen(),
    deliver: (message: ServerMessage) => handlers?.onMessage(JSON.stringify(message)),
    drop: () => handlers?.onClose(),
  };
}
