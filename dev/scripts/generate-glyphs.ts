// Writes the subset of Material Design Icons that the app's source names. The whole set would add
// 60 KB of gzipped script and a 1.3 MB font to the browser's first load.
import {mkdirSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {join} from 'node:path';
import {pickBy} from 'es-toolkit';
import subsetFont from 'subset-font';

const OUTPUT_DIRECTORY = 'src/assets/icons';
const require = createRequire(import.meta.url);

const sourceText = readdirSync('src', {recursive: true, encoding: 'utf8'})
  .filter(path => /\.tsx?$/.test(path))
  .map(path => readFileSync(join('src', path), 'utf8'))
  .join('\n');
const stringLiterals = new Set(sourceText.match(/(?<=['"])[a-z0-9-]+(?=['"])/g));

const allGlyphs = require('@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json');
const usedGlyphs = pickBy(allGlyphs, (_codePoint, name) => stringLiterals.has(name));
const font = await subsetFont(
  readFileSync(
    require.resolve('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
  ),
  String.fromCodePoint(...Object.values(usedGlyphs)),
  {targetFormat: 'woff2'},
);

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
writeFileSync(join(OUTPUT_DIRECTORY, 'glyphs.json'), `${JSON.stringify(usedGlyphs, null, 2)}\n`);
writeFileSync(join(OUTPUT_DIRECTORY, 'icons.woff2'), font);
console.log(`${OUTPUT_DIRECTORY}: ${Object.keys(usedGlyphs).length} glyphs, ${font.length} bytes`);
