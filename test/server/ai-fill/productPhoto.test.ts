import {expect, test} from 'vitest';
import {isProductPhoto} from '../../../server/src/ai-fill/reader/productPhoto';

const EMPTY_READING = {documentKind: 'other' as const, findings: []};

test('an image with a slogan is a product photo', () => {
  expect(isProductPhoto(['GOOD VIBES', 'Surf club est. 1998'], 2, EMPTY_READING)).toBe(true);
});

test('a notice of two long lines is not a product photo', () => {
  const rows = ['本周六上午停电检修，各部门提前保存文件。', '下午两点恢复供电。'];

  expect(isProductPhoto(rows, 2, EMPTY_READING)).toBe(false);
});
