import type {Server} from 'node:http';
import {join} from 'node:path';
import {Router} from 'express';
import {createServer, type Plugin} from 'vite';

const devEntryPoint: Plugin = {
  name: 'dev-entry-point',
  transformIndexHtml: {
    order: 'pre',
    handler: html => html.replace('/index.web.tsx', '/dev/index.web.ts'),
  },
};

/** With `__DEV__` true, Expo connects to Metro's sockets, which Vite lacks. React's warnings stay on. */
const disableMetroClient: Plugin = {
  name: 'disable-metro-client',
  enforce: 'post',
  config() {
    const define = {__DEV__: 'false'};
    return {define, optimizeDeps: {rolldownOptions: {transform: {define}}}};
  },
};

/** Serves the app and the back office from source, with hot reloading over `httpServer`. */
export async function createViteRouter(httpServer: Server): Promise<Router> {
  const [app, office] = await Promise.all(
    ['..', '../office'].map(root =>
      createServer({
        root: join(import.meta.dirname, root),
        plugins: [devEntryPoint, disableMetroClient],
        logLevel: 'warn',
        server: {middlewareMode: true, ws: {server: httpServer}},
      }),
    ),
  );
  return Router({strict: true})
    .get('/office', (_request, response) => response.redirect('/office/'))
    .all('/office/{*path}', office.middlewares)
    .use(app.middlewares);
}
