import {join} from 'node:path';
import express, {Router} from 'express';

function serveSinglePageApp(directory: string): Router {
  return Router()
    .use(
      '/assets',
      express.static(join(directory, 'assets'), {immutable: true, maxAge: '1y'}),
      (_request, response) => response.sendStatus(404),
    )
    .use(express.static(directory, {index: false, redirect: false}))
    .get('/{*path}', (_request, response) => response.sendFile('index.html', {root: directory}));
}

/** Serves the Vite builds in `<distDirectory>/office` and `<distDirectory>/app`. */
export function serveWebBuilds(distDirectory: string): Router {
  return Router()
    .use('/office', serveSinglePageApp(join(distDirectory, 'office')))
    .use(serveSinglePageApp(join(distDirectory, 'app')));
}
