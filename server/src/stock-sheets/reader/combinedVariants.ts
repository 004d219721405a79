import {createTextCell} from '../formats/sheet';
import {isSizeLabel} from './headerTerms';
import type {CellsByRole} from './tableRow';

const PART_LABEL = /([颜顏]色(分[类類])?|尺[码碼寸]|[规規]格|colou?r|size) ?[:：]/gi;
/** In the order of testing, because a colour or a size can itself contain a slash or a space. */
const SEPARATORS = [/[;；,，|]/g, /\//g, /[- ]/g];

/** Splits a colour cell such as `黑色;M` or `Size: M / Colour: Red`. A cell without a size stays whole. */
export function splitCombinedVariant(cells: CellsByRole): CellsByRole {
  const text = cells.colour?.text.replace(PART_LABEL, '') ?? '';
  const variant = SEPARATORS.flatMap(separator => [...text.matchAll(separator)])
    .flatMap(({index}) => {
      const [first, second] = [text.slice(0, index), text.slice(index + 1)];
      return [
        {colour: first, size: second},
        {colour: second, size: first},
      ];
    })
    .find(({size}) => isSizeLabel(size));
  return variant
    ? {...cells, colour: createTextCell(variant.colour), size: createTextCell(variant.size)}
    : cells;
}
