import {deepStrictEqual, ok} from 'node:assert';
import {execSync} from 'node:child_process';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {difference} from 'es-toolkit';
import manifest from '../../package.json' with {type: 'json'};
import {runInTemporaryDirectory} from '../../server/src/platform/temporaryDirectory';

const nativePackages = Object.keys(manifest.dependencies).filter(name =>
  existsSync(`node_modules/${name}/android`),
);

function runAutolinking(command: string, platform: string) {
  return JSON.parse(
    execSync(`npx expo-modules-autolinking ${command} --json --platform ${platform}`, {
      encoding: 'utf8',
    }),
  );
}

function checkAutolinking(platform: string) {
  const reactNativeModules = Object.keys(
    runAutolinking('react-native-config', platform).dependencies,
  );
  const expoModules = runAutolinking(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  ).modules.map(module => module.packageName);
  deepStrictEqual(difference(nativePackages, [...reactNativeModules, ...expoModules]), []);
}

function checkCodegen(platform: string) {
  return runInTemporaryDirectory(async outputDirectory => {
    execSync(`npx react-native codegen --platform ${platform} --outputPath "${outputDirectory}"`);
    const generatedPaths = readdirSync(outputDirectory, {recursive: true});
    for (const packageName of nativePackages) {
      const specName = JSON.parse(readFileSync(`node_modules/${packageName}/package.json`, 'utf8'))
        .codegenConfig?.name;
      ok(
        !specName || generatedPaths.some(path => path.includes(specName)),
        `Codegen wrote no ${platform} file for ${packageName}`,
      );
    }
  });
}

for (const platform of ['android', 'ios']) {
  checkAutolinking(platform);
  await checkCodegen(platform);
  console.log(
    `${platform}: autolinking and codegen pass for ${nativePackages.length} native packages`,
  );
}
