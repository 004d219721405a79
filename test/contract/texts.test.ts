import {areaTexts} from '@seamlane/contract';
import {expect, test} from 'vitest';

test('no two areas declare the same text key', () => {
  const keys = areaTexts.flatMap(texts =>
    Object.entries(texts).flatMap(([namespace, catalog]) =>
      Object.keys(catalog).map(key => `${namespace}:${key}`),
    ),
  );

  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});
