import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {escape} from 'es-toolkit';
import {Router} from 'express';
import serveCompressedFiles from 'express-static-gzip';
import helmet from 'helmet';

function serveSinglePageApp(directory: string, headHtml = ''): Router {
  const page = readFileSync(join(directory, 'index.html'), 'utf8').replace(
    '</head>',
    `${headHtml}</head>`,
  );
  return Router()
    .use(
      '/assets',
      serveCompressedFiles(join(directory, 'assets'), {
        index: false,
        serveStatic: {immutable: true, maxAge: '1y', fallthrough: false},
      }),
    )
    .get('/{*path}', (_request, response) => response.set('Cache-Control', 'no-cache').send(page));
}

/** Serves the Vite builds in `<distDirectory>/office` and `<distDirectory>/app`. */
export function serveWebBuilds(distDirectory: string, sentryDsn?: string): Router {
  const contentPolicy = helmet.contentSecurityPolicy({
    directives: {
      connectSrc: ["'self'", 'blob:', ...(sentryDsn ? [new URL(sentryDsn).origin] : [])],
      imgSrc: ["'self'", 'blob:', 'data:'],
      fontSrc: ["'self'", 'data:'],
      styleSrc: ["'self'", "'unsafe-inline'"],
      upgradeInsecureRequests: null,
    },
  });
  const dsnElement = sentryDsn && `<meta name="sentry-dsn" content="${escape(sentryDsn)}">`;
  return Router()
    .use(contentPolicy)
    .use('/office', serveSinglePageApp(join(distDirectory, 'office')))
    .use(serveSinglePageApp(join(distDirectory, 'app'), dsnElement));
}
