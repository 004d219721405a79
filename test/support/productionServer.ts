import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createServer} from 'node:net';
import {waitUntil} from './waitUntil';

export async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const {port} = listener.address();
  await new Promise(resolve => listener.close(resolve));
  return port;
}

/** Starts the built server as `npm start` does, and resolves once it has started. */
export async function startProductionServer(environment, port?) {
  port ??= await findFreePort();
  const url = `http://localhost:${port}`;
  const child = spawn(process.execPath, ['dist/server/main.js'], {
    env: {PORT: port, PUBLIC_URL: url, MAIL_FROM: 'orders@seamlane.example', ...environment},
  });
  const exit = once(child, 'exit');
  let output = '';
  let hasClosed = false;
  child.stdout.on('data', chunk => (output += chunk));
  child.stderr.on('data', chunk => (output += chunk));
  child.on('close', () => (hasClosed = true));

  await waitUntil(() => output.includes('"Started"') || hasClosed, 60_000);
  if (hasClosed) {
    throw new Error(output);
  }
  return {
    url,
    port,
    pid: child.pid,
    getOutput: () => output,
    /** Returns the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      const [exitCode] = await exit;
      return exitCode;
    },
  };
}
