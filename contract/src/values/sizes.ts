import {normalizeTypedText} from './strings';

/** Sizes sort by system first, then by position inside their system. */
const SYSTEM_ORDER = {months: 0, years: 1, letter: 2, numeric: 3, unknown: 4};

/** Returns the offset from M of a letter size: XS is −2, L is 1, XXL and 2XL are 3. */
function getLetterOffset(size: string): number | undefined {
  if (size === 'M') {
    return 0;
  }
  const match = /^(?:(\d+)X|(X*))([SL])$/.exec(size.replace(/^(\d+X)$/, '$1L'));
  if (!match) {
    return undefined;
  }
  const [, multiplier, repeatedPrefix = '', letter] = match;
  const distance = 1 + (multiplier ? Number(multiplier) : repeatedPrefix.length);
  return letter === 'S' ? -distance : distance;
}

function getSortKey(label: string): [system: number, position: number] {
  const size = normalizeTypedText(label).toUpperCase();
  const letterOffset = getLetterOffset(size.replace(/[\s/(-].*$|码$/, ''));
  if (letterOffset !== undefined) {
    return [SYSTEM_ORDER.letter, letterOffset];
  }
  if (size === 'NB') {
    return [SYSTEM_ORDER.months, -1];
  }
  const firstNumber = /\d+(\.\d+)?/.exec(size)?.[0];
  if (firstNumber === undefined) {
    return [SYSTEM_ORDER.unknown, 0];
  }
  if (/\d\s*(M|MONTHS?|个月)$/.test(size)) {
    return [SYSTEM_ORDER.months, Number(firstNumber)];
  }
  const isAge = /\d\s*(T|Y|YEARS?|岁)$/.test(size);
  return [isAge ? SYSTEM_ORDER.years : SYSTEM_ORDER.numeric, Number(firstNumber)];
}

/** Orders garment sizes from small to large. Unrecognized labels compare equal and sort last. */
export function compareSizes(left: string, right: string): number {
  const [leftSystem, leftPosition] = getSortKey(left);
  const [rightSystem, rightPosition] = getSortKey(right);
  return leftSystem - rightSystem || leftPosition - rightPosition;
}
