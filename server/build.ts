import {cp, rm, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {build} from 'esbuild';
import manifest from './package.json' with {type: 'json'};

const outputDirectory = join(import.meta.dirname, '../dist/server');

await rm(outputDirectory, {recursive: true, force: true});
await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/main.ts', 'src/create-*.ts', 'src/**/*.task.ts'],
  outbase: 'src',
  outdir: outputDirectory,
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external: Object.keys(manifest.dependencies).filter(name => name !== '@seamlane/contract'),
});
await writeFile(join(outputDirectory, 'package.json'), JSON.stringify({type: 'module'}));
await cp(join(import.meta.dirname, 'migrations'), join(outputDirectory, 'migrations'), {
  recursive: true,
});
