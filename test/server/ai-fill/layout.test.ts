import {expect, test} from 'vitest';
import {summarizeFindings} from '../../../dev/support/summarizeFindings';
import {extractReading} from '../../../server/src/ai-fill/extraction/extractReading';
import {arrangeText, joinSplitLines, type Corners} from '../../../server/src/ai-fill/reader/layout';

const CELL_CORNERS = [
  [0, 0],
  [120, 0],
  [120, 20],
  [0, 20],
];

/** Returns the OCR boxes of a grid whose rows fall by `slope`. An empty cell has no box. */
function buildGrid(rows, slope = 0) {
  const boxes = rows.flatMap((cells, rowIndex) =>
    cells.map((text, columnIndex) => ({
      text,
      corners: CELL_CORNERS.map(([offsetX, offsetY]) => {
        const x = columnIndex * 200 + offsetX;
        return {x, y: rowIndex * 36 + offsetY + x * slope};
      }),
    })),
  );
  return boxes.filter(box => box.text !== '');
}

function extractWorkModes(rows) {
  return summarizeFindings(extractReading([arrangeText(buildGrid(rows))]).findings).workModes;
}

test('the cells of a skewed row stay together', () => {
  const {byRow} = arrangeText(
    buildGrid(
      [
        ['a', 'b', 'c'],
        ['d', 'e', 'f'],
      ],
      0.15,
    ),
  );

  expect(byRow).toEqual(['a\tb\tc', 'd\te\tf']);
});

test('cards that stand side by side are read one after the other', () => {
  const workModes = extractWorkModes([
    ['定制', '现货'],
    ['300件起', '50件起'],
    ['交期25天', '3天发货'],
  ]);

  expect(workModes).toEqual([
    {kind: 'custom', moq: 300, dispatchDays: 25},
    {kind: 'ready_stock', moq: 50, dispatchDays: 3},
  ]);
});

test('a price list gives its lowest MOQ and its longest dispatch time', () => {
  const workModes = extractWorkModes([
    ['Style', 'MOQ', 'Lead time'],
    ['Tee', '500', '20 days'],
    ['Hoodie', '200', '30 days'],
  ]);

  expect(workModes).toEqual([{kind: 'custom', moq: 200, dispatchDays: 30}]);
});

test('an empty cell does not shift the columns after it', () => {
  const workModes = extractWorkModes([
    ['Style', 'Price', 'MOQ', 'Lead time'],
    ['Tee', '', '500', '20'],
  ]);

  expect(workModes).toEqual([{kind: 'custom', moq: 500, dispatchDays: 20}]);
});

test.each([
  ['overlap end to end', 110, 0, 1],
  ['stand apart', 130, 0, 2],
  ['overlap on different rows', 110, 15, 2],
])('two boxes that %s make the expected number of lines', (description, left, top, lineCount) => {
  const buildBox = (x, y) =>
    CELL_CORNERS.map(([offsetX, offsetY]) => ({x: x + offsetX, y: y + offsetY})) as Corners;

  expect(joinSplitLines([buildBox(left, top), buildBox(0, 0)])).toHaveLength(lineCount);
});
