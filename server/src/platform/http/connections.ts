import type {Server as HttpServer} from 'node:http';
import type {Duplex} from 'node:stream';
import {once} from 'es-toolkit';
import type {Server as SocketServer} from 'socket.io';

const IDLE_CHECK_INTERVAL_MS = 50;
/** A suspended phone never answers the closing handshake, for which the library waits 30 s. */
const WEB_SOCKET_CLOSE_TIMEOUT_MS = 1_000;
const REQUEST_DRAIN_TIMEOUT_MS = 20_000;

/** Returns a function that stops listening, closes the sockets and waits for requests in flight. */
export function createConnectionCloser(
  httpServer: HttpServer,
  io: SocketServer,
): () => Promise<void> {
  const webSockets = new Set<Duplex>();
  httpServer.on('upgrade', (_request, socket) => {
    webSockets.add(socket);
    socket.on('close', () => webSockets.delete(socket));
  });

  return once(async () => {
    const timers = [
      // A keep-alive connection that was busy at shutdown would stay open after its response.
      setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS),
      setTimeout(() => webSockets.forEach(socket => socket.destroy()), WEB_SOCKET_CLOSE_TIMEOUT_MS),
      setTimeout(() => httpServer.closeAllConnections(), REQUEST_DRAIN_TIMEOUT_MS),
    ];
    await io.close();
    timers.forEach(clearTimeout);
  });
}
