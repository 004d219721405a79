import {expect, test} from 'vitest';
import {listConflictingSections, mergeEdits} from '../../office/src/pages/techPack/merge';
import {buildMeasurements, buildTechPackContent} from '../support/techPacks';

function buildEdits(myOverrides, theirOverrides) {
  return {
    base: buildTechPackContent(),
    mine: buildTechPackContent(myOverrides),
    theirs: buildTechPackContent(theirOverrides),
  };
}

test('edits to different sections are both kept', () => {
  expect(mergeEdits(buildEdits({fit: 'Slim'}, {construction: 'Flatlock'}), {})).toMatchObject({
    fit: 'Slim',
    construction: 'Flatlock',
  });
});

test('edits to different cells are both kept', () => {
  const theirMeasurements = buildMeasurements();
  theirMeasurements[0].valueCm = 49;

  const merged = mergeEdits(
    buildEdits({measurements: buildMeasurements(54)}, {measurements: theirMeasurements}),
    {},
  );

  expect(merged.measurements.slice(0, 2).map(({valueCm}) => valueCm)).toEqual([49, 54]);
});

test('different edits to one cell conflict', () => {
  const edits = buildEdits(
    {measurements: buildMeasurements(54)},
    {measurements: buildMeasurements(53)},
  );

  expect(listConflictingSections(edits)).toEqual(['measurements']);
});

test('equal edits do not conflict', () => {
  expect(listConflictingSections(buildEdits({fit: 'Slim'}, {fit: 'Slim'}))).toEqual([]);
});

test('a conflicting section comes from the chosen side', () => {
  expect(mergeEdits(buildEdits({fit: 'Slim'}, {fit: 'Boxy'}), {fit: 'theirs'}).fit).toBe('Boxy');
});
