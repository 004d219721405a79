import {
  formatLength,
  isWithinTolerance,
  parseLength,
  parseTolerance,
} from '@seamlane/contract/tech-packs';
import fc from 'fast-check';
import {expect, test} from 'vitest';

test.each([
  ['52.5', 'cm', 52.5],
  ['52,5', 'cm', 52.5],
  [' ５２。５ ', 'cm', 52.5],
  ['52.5厘米', 'in', 52.5],
  ['525 mm', 'cm', 52.5],
  ['21 1/2', 'in', 54.61],
  ['21½', 'in', 54.61],
  ['21 ½', 'in', 54.61],
  ['21¹⁄₂', 'in', 54.61],
  ['21-1/2', 'in', 54.61],
  ['２１　１／２', 'in', 54.61],
  ['21.5', 'in', 54.61],
  ['21 1/2"', 'cm', 54.61],
  ['21½″', 'cm', 54.61],
  ['⅛', 'in', 0.3175],
])('%s in %s is %d cm', (text, unit, expectedCm) => {
  expect(parseLength(text, unit)).toBe(expectedCm);
});

test.each(['', '5O', '-3', '211/2', '1/0', '2-Jan', '52-54', '1.2.3', '1e2', '45293', '#REF!'])(
  '"%s" is not a length',
  text => {
    expect(parseLength(text, 'in')).toBeUndefined();
  },
);

test.each([
  ['±1', 'cm', 1],
  ['+/- 1/4', 'in', 0.635],
  ['±¼', 'in', 0.635],
  ['＋／－0,5', 'cm', 0.5],
  ['+1/-1', 'cm', 1],
  ['1', 'cm', 1],
])('the tolerance %s in %s is %d cm', (text, unit, expectedCm) => {
  expect(parseTolerance(text, unit)).toBe(expectedCm);
});

test('an asymmetric tolerance is invalid', () => {
  expect(parseTolerance('+1/-0.5', 'cm')).toBeUndefined();
});

test.each([
  [54.61, '21 1/2'],
  [0.635, '1/4'],
  [50.79, '20'],
  [54, '21 1/4'],
  [0, '0'],
])('%d cm is shown as %s inch', (lengthCm, expected) => {
  expect(formatLength(lengthCm, 'in')).toBe(expected);
});

test('every sixteenth of an inch survives storage in centimetres', () => {
  fc.assert(
    fc.property(fc.integer({min: 0, max: 6000}), sixteenths => {
      const lengthCm = parseLength(String(sixteenths / 16), 'in');
      expect(parseLength(formatLength(lengthCm, 'in'), 'in')).toBe(lengthCm);
    }),
    {seed: 5},
  );
});

test.each([
  [52.3, true],
  [51.7, true],
  [52.31, false],
])('%d against 52 ±0.3 is within tolerance: %s', (measuredCm, expected) => {
  expect(isWithinTolerance(measuredCm, {valueCm: 52, tolCm: 0.3})).toBe(expected);
});
