import {
  addCalendarDays,
  allowBlank,
  calculateTotal,
  calendarDateSchema,
  compareSizes,
  createTextSchema,
  describeIssue,
  emailSchema,
  formatAmount,
  formatCalendarDate,
  formatQuantity,
  getCalendarDate,
  priceSchema,
  quantitySchema,
} from '@seamlane/contract';
import fc from 'fast-check';
import {describe, expect, test} from 'vitest';

function getErrorCode(schema, input) {
  return describeIssue(schema.safeParse(input, {reportInput: true}).error.issues[0]).code;
}

describe('prices', () => {
  test.each([
    ['4.2', '4.20'],
    [' 4,20 ', '4.20'],
    ['４．２０', '4.20'],
    ['4。2', '4.20'],
    ['.5', '0.50'],
    ['1,200.50', '1200.50'],
    ['1.200,50', '1200.50'],
    ['1 200', '1200.00'],
    ['0.500', '0.50'],
  ])('parses %j as %s', (input, expected) => {
    expect(priceSchema.parse(input)).toBe(expected);
  });

  test.each([
    ['', 'required'],
    ['0', 'price_not_positive'],
    ['-3', 'price_not_positive'],
    ['4.205', 'price_too_precise'],
    ['1,200', 'ambiguous_price'],
    ['1.200', 'ambiguous_price'],
    ['1e3', 'invalid_price'],
    ['9999999999', 'number_too_large'],
    [4.2, 'invalid_value'],
  ])('rejects %j with %s', (input, expectedCode) => {
    expect(getErrorCode(priceSchema, input)).toBe(expectedCode);
  });

  test('a formatted price parses back to itself', () => {
    fc.assert(
      fc.property(fc.integer({min: 1, max: 2_000_000_000}), cents => {
        const price = calculateTotal(cents, '1.00', 100);
        expect(priceSchema.parse(formatAmount(price))).toBe(price);
      }),
      {seed: 1},
    );
  });

  test('a total divides by the price basis', () => {
    expect(calculateTotal(200_000, '3.50', 1000)).toBe('700.00');
  });
});

describe('quantities', () => {
  test.each([
    ['１２０', 120],
    ['1,200', 1200],
    ['1，200', 1200],
    ['1\u00a0200', 1200],
    ['120.0', 120],
    ['1.200.000', 1_200_000],
    [0, 0],
  ])('parses %j as %d', (input, expected) => {
    expect(quantitySchema.parse(input)).toBe(expected);
  });

  test.each([
    ['1.200', 'ambiguous_integer'],
    ['1.000', 'ambiguous_integer'],
    ['12,5', 'invalid_integer'],
    [1.5, 'invalid_integer'],
    ['-1', 'number_too_small'],
    [undefined, 'required'],
  ])('rejects %j with %s', (input, expectedCode) => {
    expect(getErrorCode(quantitySchema, input)).toBe(expectedCode);
  });

  test('a formatted quantity parses back to itself', () => {
    fc.assert(
      fc.property(fc.nat(100_000_000), quantity => {
        expect(quantitySchema.parse(formatQuantity(quantity))).toBe(quantity);
      }),
      {seed: 1},
    );
  });
});

describe('text', () => {
  test('an e-mail address is trimmed, lower-cased and folded to half width', () => {
    expect(emailSchema.parse(' Mei＠Example。COM ')).toBe('mei@example.com');
  });

  test.each(['a\u0000b', 'a\ud800b'])('rejects the unstorable text %j', text => {
    expect(getErrorCode(createTextSchema(10), text)).toBe('invalid_characters');
  });

  test('accepts characters outside the basic plane', () => {
    expect(createTextSchema(10).parse('👍𠮷')).toBe('👍𠮷');
  });

  test.each([undefined, null, '  '])('allowBlank parses %j as null', input => {
    expect(allowBlank(priceSchema).parse(input)).toBeNull();
  });
});

describe('calendar dates', () => {
  test.each(['2027-02-29', '0001-01-01', '15/03/2027'])('rejects %s', date => {
    expect(getErrorCode(calendarDateSchema, date)).toBe('invalid_date');
  });

  test.each([
    ['Asia/Shanghai', '2027-03-16'],
    ['America/Los_Angeles', '2027-03-15'],
  ])('today follows the time zone %s', (timeZone, expected) => {
    expect(getCalendarDate('2027-03-15T20:00:00Z', timeZone)).toBe(expected);
  });

  test.each([
    ['en', '15 Mar 2027'],
    ['zh', '2027年3月15日'],
  ])('formats in %s', (language, expected) => {
    expect(formatCalendarDate('2027-03-15', language)).toBe(expected);
  });

  test('adding days crosses a leap day', () => {
    expect(addCalendarDays('2028-02-28', 2)).toBe('2028-03-01');
  });
});

test.each([
  [['XXS', 'XS', 'S', 'M', 'L', 'XL', '2XL', 'XXXL', '4XL', '均码']],
  [['2', '8', '10', '28', '160/84A']],
  [['NB', '3M', '18M', '2T', '10Y']],
])('sizes sort as %j', expected => {
  expect(expected.toReversed().sort(compareSizes)).toEqual(expected);
});
