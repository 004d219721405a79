import {deepStrictEqual} from 'node:assert';
import {execFileSync} from 'node:child_process';
import {statSync} from 'node:fs';
import {formatByteCount} from '@seamlane/contract';
import {listDevelopmentSources} from '../support/shippedSources';

const HERMESC_DIRECTORIES = {linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin'};
const hermescPath = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;
const env = {...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'};

for (const platform of ['android', 'ios']) {
  const outputDirectory = `dist/native/${platform}`;
  const bundlePath = `${outputDirectory}/index.js`;
  const options = {
    platform,
    dev: false,
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
    'assets-dest': outputDirectory,
  };
  const optionArguments = Object.entries(options).flatMap(([name, value]) => [
    `--${name}`,
    String(value),
  ]);
  execFileSync(
    process.execPath,
    ['node_modules/expo/bin/cli', 'export:embed', ...optionArguments],
    {env, stdio: 'inherit'},
  );
  deepStrictEqual(await listDevelopmentSources(`${bundlePath}.map`), []);

  const bytecodePath = `${outputDirectory}/index.hbc`;
  execFileSync(hermescPath, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });
  console.log(`${bytecodePath}: ${formatByteCount(statSync(bytecodePath).size)}`);
}
