import {execFile} from 'node:child_process';
import {readdir} from 'node:fs/promises';
import {join, resolve} from 'node:path';
import {promisify} from 'node:util';
import {expect, test} from 'vitest';
import {listDevelopmentSources} from '../../dev/support/shippedSources';

async function listBundledDevelopmentSources(outputDirectory) {
  const paths = await readdir(outputDirectory, {recursive: true});
  const sourceMapPaths = paths.filter(path => path.endsWith('.js.map'));
  expect(sourceMapPaths).not.toEqual([]);
  const sources = await Promise.all(
    sourceMapPaths.map(path => listDevelopmentSources(join(outputDirectory, path))),
  );
  return sources.flat();
}

test('the server bundle holds no development source', async () => {
  expect(await listBundledDevelopmentSources('dist/server')).toEqual([]);
});

test.each(['app', 'office'])('the %s bundle holds no development source', async name => {
  // The shipped browser bundles have no source maps, so the same build is repeated with them.
  const outputDirectory = resolve('dist/source-maps', name);
  await promisify(execFile)(
    'npm',
    ['run', `build:${name}`, '--', '--sourcemap', '--emptyOutDir', '--outDir', outputDirectory],
    {env: {...process.env, NODE_ENV: 'production'}},
  );

  expect(await listBundledDevelopmentSources(outputDirectory)).toEqual([]);
});
