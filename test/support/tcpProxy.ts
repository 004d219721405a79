import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import {pipeline} from 'node:stream';
import {noop} from 'es-toolkit';

const DEFAULT_POSTGRES_PORT = 5432;

function parseTarget(targetUrl: string) {
  const {hostname, port} = new URL(targetUrl);
  return {host: hostname, port: Number(port || DEFAULT_POSTGRES_PORT)};
}

/** Forwards loopback connections to the host of `targetUrl`, so that a test can break only those. */
export async function startTcpProxy(targetUrl: string) {
  const url = new URL(targetUrl);
  let target = parseTarget(targetUrl);
  const connections = new Set();
  let mode = 'forward';

  const listener = createServer({noDelay: true}, connection => {
    connections.add(connection);
    connection.on('error', noop).on('close', () => connections.delete(connection));
    if (mode === 'forward') {
      pipeline(connection, connect({...target, noDelay: true}), connection, noop);
    } else if (mode === 'refuse') {
      connection.destroy();
    }
  }).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  url.host = `127.0.0.1:${listener.address().port}`;

  function startOutage() {
    mode = 'refuse';
    connections.forEach(connection => connection.destroy());
  }

  return {
    url: url.href,
    startOutage,
    /** Open connections keep working, as when a server is at its connection limit. */
    refuseNewConnections() {
      mode = 'refuse';
    },
    /** New connections are accepted and never answered. */
    stallConnections() {
      mode = 'stall';
    },
    resumeForwarding() {
      mode = 'forward';
    },
    setTarget(nextTargetUrl: string) {
      target = parseTarget(nextTargetUrl);
    },
    waitForConnection: () => once(listener, 'connection'),
    stop() {
      startOutage();
      listener.close();
    },
  };
}
