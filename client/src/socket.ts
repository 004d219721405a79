import {
  parseApiFailure,
  SOCKET_PATH,
  type Acknowledgement,
  type ClientEvent,
  type ServerEventListeners,
} from '@seamlane/contract';
import {io} from 'socket.io-client';
import type * as z from 'zod';
import type {ApiResult} from './apiClient';

export interface SocketListeners extends ServerEventListeners {
  connect: () => void;
  connect_error: () => void;
  disconnect: () => void;
}

/** A client's one connection to the server. While open, it reconnects with backoff. */
export interface RealtimeSocket {
  /** Calling it again while disconnected skips the rest of the backoff delay. */
  open(token: string): void;
  close(): void;
  /** Returns a function that removes `listener`. */
  subscribe<Name extends keyof SocketListeners>(
    name: Name,
    listener: SocketListeners[Name],
  ): () => void;
  /** Never rejects. Without a connection or an acknowledgement, the error is `server_unreachable`. */
  send<Event extends ClientEvent>(
    event: Event,
    payload: z.input<Event['payload']>,
  ): Promise<ApiResult<z.output<Event['response']>>>;
}

const ACKNOWLEDGEMENT_TIMEOUT_MS = 15_000;
const REFUSAL_RETRY_MS = 5_000;

export function createSocket(serverUrl: string): RealtimeSocket {
  const socket = io(serverUrl, {
    path: SOCKET_PATH,
    transports: ['websocket'],
    autoConnect: false,
    reconnectionDelayMax: 15_000,
  });
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO stops reconnecting once the server refuses or ends a connection, as in a database outage.
  function retryAfterRefusal() {
    if (!socket.active) {
      clearTimeout(retryTimer);
      retryTimer = setTimeout(() => socket.connect(), REFUSAL_RETRY_MS);
    }
  }
  socket.on('connect_error', retryAfterRefusal).on('disconnect', retryAfterRefusal);

  return {
    open(token) {
      socket.auth = {token};
      if (!socket.connected) {
        socket.disconnect().connect();
      }
    },
    close() {
      socket.disconnect();
      clearTimeout(retryTimer);
    },
    subscribe(name: string, listener: (payload: never) => void) {
      socket.on(name, listener as () => void);
      return () => socket.off(name, listener as () => void);
    },
    async send(event, payload) {
      // Socket.IO would buffer the event and send it on the next connection, which can be another user's.
      if (!socket.connected) {
        return {error: parseApiFailure(undefined)};
      }
      try {
        const result = (await socket
          .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
          .emitWithAck(event.name, payload)) as Acknowledgement<never>;
        return result.ok ? {data: result.data} : {error: result.error};
      } catch {
        return {error: parseApiFailure(undefined)};
      }
    },
  };
}
