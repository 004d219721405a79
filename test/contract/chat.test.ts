import {
  buildExcerpt,
  EMPTY_MESSAGE_PAGE,
  findGapStart,
  getGrouping,
  isSendKey,
  mergeMessages,
  mergeRecentPage,
} from '@seamlane/client/chat';
import {calculateTargetGap} from '@seamlane/contract/quotes';
import {range} from 'es-toolkit';
import {expect, test} from 'vitest';

const buildMessages = seqs => seqs.map(seq => ({seq}));
const buildPrice = (unitPrice, overrides = {}) => ({
  unitPrice,
  currency: 'USD',
  priceBasis: 1,
  ...overrides,
});

test('merged messages are unique and in seq order', () => {
  expect(mergeMessages(buildMessages([9, 10]), buildMessages([2, 10, 11]))).toEqual(
    buildMessages([2, 9, 10, 11]),
  );
});

test.each([
  [[4, 5, 6], undefined],
  [[4, 5, 9, 12], 5],
])('the first gap of %j starts after %s', (seqs, expected) => {
  expect(findGapStart(buildMessages(seqs))).toBe(expected);
});

test('a stale response does not undo newer events', () => {
  const page = {items: buildMessages([1, 2]), lastSeq: 2, readSeq: 2, peerReadSeq: 2};
  const stalePage = {items: buildMessages([1]), lastSeq: 1, readSeq: 0, peerReadSeq: 0};

  expect(mergeRecentPage(page, stalePage)).toEqual(page);
});

test('the cached page keeps the newest 50 messages', () => {
  const {items} = mergeRecentPage(EMPTY_MESSAGE_PAGE, {items: buildMessages(range(1, 81))});

  expect(items).toEqual(buildMessages(range(31, 81)));
});

test('a day separator follows local midnight', () => {
  const previous = {seq: 1, senderId: 'mei', createdAt: '2027-03-14T23:59:00'};
  const message = {seq: 2, senderId: 'mei', createdAt: '2027-03-15T00:01:00'};

  expect(getGrouping(message, previous).startsDay).toBe(true);
});

test.each([
  [{key: 'Enter'}, true],
  [{key: 'Enter', shiftKey: true}, false],
  [{key: 'Enter', isComposing: true}, false],
  [{key: 'Enter', keyCode: 229}, false],
])('isSendKey(%j) is %s', (event, expected) => {
  expect(isSendKey(event)).toBe(expected);
});

test('an excerpt starts shortly before a late match', () => {
  const message = {kind: 'text', body: `${'x'.repeat(200)} Lab dip (B)`};

  expect(buildExcerpt(message, 'lab dip (')).toEqual({
    before: `…${'x'.repeat(23)} `,
    match: 'Lab dip (',
    after: 'B)',
  });
});

test.each([
  [buildPrice('4.20'), {direction: 'below', percent: '6.7'}],
  [buildPrice('4.95'), {direction: 'above', percent: '10'}],
  [buildPrice('450.00', {priceBasis: 100}), {direction: 'equal', percent: '0'}],
  [buildPrice('30.00', {currency: 'CNY'}), undefined],
])('the gap of %j to a target of 4.50 USD is %j', (price, expected) => {
  expect(calculateTargetGap(price, buildPrice('4.50'))).toEqual(expected);
});
