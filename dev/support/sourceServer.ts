import {once} from 'node:events';
import type {Server} from 'node:http';
import type {AddressInfo} from 'node:net';
import {join} from 'node:path';
import type {RequestHandler} from 'express';
import type {Dependencies} from '../../server/src/platform/context';
import {createSmtpMailer} from '../../server/src/platform/mail/mailer';
import {socketPushSender} from '../../server/src/platform/push';
import {parseSettings} from '../../server/src/platform/settings';
import {createDirectoryStorage} from '../../server/src/platform/storage/directoryStorage';
import {createTaskRunner} from '../../server/src/platform/tasks/taskRunner';
import {attachServer} from '../../server/src/server';

interface SourceServerOptions extends Pick<Dependencies, 'clock' | 'logger'> {
  httpServer: Server;
  host: string;
  port: number;
  environment: NodeJS.ProcessEnv;
  webHandlers: RequestHandler[];
}

/** Runs the server from its TypeScript source. The caller starts a job worker if it needs one. */
export async function startSourceServer({
  httpServer,
  host,
  port,
  environment,
  webHandlers,
  clock,
  logger,
}: SourceServerOptions) {
  await once(httpServer.listen(port, host), 'listening');
  const url = `http://localhost:${(httpServer.address() as AddressInfo).port}`;
  const settings = parseSettings({
    PUBLIC_URL: url,
    MAIL_FROM: 'orders@seamlane.example',
    ...environment,
  });
  const dependencies = {
    settings,
    clock,
    logger,
    mailer: createSmtpMailer(settings),
    pushSender: socketPushSender,
    storage: createDirectoryStorage(settings.STORAGE_DIRECTORY),
    tasks: createTaskRunner({
      directory: join(import.meta.dirname, '../../server/src'),
      extension: '.ts',
      execArgv: ['--import', 'tsx'],
    }),
  };
  return {url, ...attachServer(httpServer, dependencies, webHandlers)};
}
