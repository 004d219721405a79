import {
  buildMeasurementTable,
  formatTechPackChange,
  listTechPackChanges,
} from '@seamlane/contract/tech-packs';
import {expect, test} from 'vitest';
import {buildMeasurements, buildTechPackContent} from '../support/techPacks';

const CHEST = {point: 'Chest', size: 'M', valueCm: 52, tolCm: 1};
const ZIP = {name: 'Zip', specification: '#5 metal', colour: 'Black', placement: 'Front'};
const LOGO = {
  fileId: 'a',
  file: {id: 'a', name: 'logo.png'},
  method: 'embroidery',
  placement: 'Left chest',
  widthMm: 60,
  heightMm: null,
  colour: '',
};

function describeChanges(before, after, {language = 'en', unit = 'cm'} = {}) {
  return listTechPackChanges(buildTechPackContent(before), buildTechPackContent(after), {
    language,
    unit,
  }).map(change => formatTechPackChange(change, language));
}

test('sizes are ordered from small to large', () => {
  const measurements = ['XL', 'S', '2XL', 'M', 'XS'].map(size => ({...CHEST, size}));

  expect(buildMeasurementTable(measurements).sizes).toEqual(['XS', 'S', 'M', 'XL', '2XL']);
});

test('a changed measurement names its point, size and both values', () => {
  expect(describeChanges({}, {measurements: buildMeasurements(54)})).toEqual(['Chest, M: 52 → 54']);
});

test('a change too small for a fraction of an inch is shown in centimetres', () => {
  expect(describeChanges({}, {measurements: buildMeasurements(52.1)}, {unit: 'in'})).toEqual([
    'Chest, M: 52 cm → 52.1 cm',
  ]);
});

test("a changed tolerance is described in the reader's language", () => {
  expect(
    describeChanges(
      {measurements: [CHEST]},
      {measurements: [{...CHEST, tolCm: 0.5}]},
      {language: 'zh'},
    ),
  ).toEqual(['Chest, 公差: ±1 → ±0.5']);
});

test('a replaced size is one addition and one removal', () => {
  expect(describeChanges({measurements: [CHEST]}, {measurements: [{...CHEST, size: 'L'}]})).toEqual(
    ['New: Size L', 'Removed: Size M'],
  );
});

test('reordering is not a change', () => {
  expect(describeChanges({}, {measurements: buildMeasurements().reverse()})).toEqual([]);
});

test('removing one of two trims with the same name leaves the other unmarked', () => {
  const pocketZip = {...ZIP, placement: 'Pocket'};

  expect(describeChanges({trims: [ZIP, pocketZip]}, {trims: [pocketZip]})).toEqual([
    'Removed: Zip',
  ]);
});

test('a replaced logo file is a change even under the same name', () => {
  const newLogo = {...LOGO, fileId: 'b', file: {id: 'b', name: 'logo.png'}};

  expect(describeChanges({logos: [LOGO]}, {logos: [newLogo]})).toEqual([
    'Left chest, File: logo.png → new file',
  ]);
});

test('construction is compared line by line', () => {
  expect(
    describeChanges({construction: 'Overlock\nHem 2 cm'}, {construction: 'Overlock\nHem 3 cm'}),
  ).toEqual(['New: Hem 3 cm', 'Removed: Hem 2 cm']);
});
