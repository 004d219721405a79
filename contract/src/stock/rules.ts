import {subDays} from 'date-fns';
import {compact, uniqBy} from 'es-toolkit';
import {compareSizes} from '../values/sizes';

/** An item is stale when nobody has confirmed it for this long. */
export const STALE_AFTER_DAYS = 7;

/** `colour` or `size` is empty for an item that does not vary by it. */
export interface VariantName {
  colour: string;
  size: string;
}

export function getStaleCutoff(now: Date): Date {
  return subDays(now, STALE_AFTER_DAYS);
}

/**
 * Lowers text as PostgreSQL's `lower` does. `toLowerCase` alone would give İ a combining dot and
 * turn a final Σ into ς.
 */
export function foldCase(text: string): string {
  return text.replaceAll('İ', 'i').replaceAll('Σ', 'σ').toLowerCase();
}

/** Compares two colours or two sizes, regardless of letter case. */
export function isSameLabel(left: string, right: string): boolean {
  return foldCase(left) === foldCase(right);
}

/** Identifies a variant inside its item, regardless of letter case. */
export function getVariantKey({colour, size}: VariantName): string {
  return JSON.stringify([foldCase(colour), foldCase(size)]);
}

export function indexVariants<Variant extends VariantName>(variants: Variant[]) {
  return new Map(variants.map(variant => [getVariantKey(variant), variant]));
}

/** Returns text such as `Navy / M`, which is empty for a variant without colour and size. */
export function formatVariantName({colour, size}: VariantName): string {
  return compact([colour, size]).join(' / ');
}

/** An imported item may have only a style number. */
export function getItemTitle(item: {name: string; styleNumber: string}): string {
  return item.name || item.styleNumber;
}

/** Returns the distinct colours in their given order, and the distinct sizes from small to large. */
export function listVariantAxes(variants: VariantName[]) {
  const listDistinct = (axis: keyof VariantName) =>
    uniqBy(
      variants.map(variant => variant[axis]),
      foldCase,
    );
  return {colours: listDistinct('colour'), sizes: listDistinct('size').sort(compareSizes)};
}

/** Groups variants by colour, in the order of first occurrence, with sizes from small to large. */
export function groupVariantsByColour<Variant extends VariantName>(variants: Variant[]) {
  return listVariantAxes(variants).colours.map(colour => ({
    colour,
    variants: variants
      .filter(variant => isSameLabel(variant.colour, colour))
      .sort((left, right) => compareSizes(left.size, right.size)),
  }));
}

export function sortVariants<Variant extends VariantName>(variants: Variant[]): Variant[] {
  return groupVariantsByColour(variants).flatMap(group => group.variants);
}

/** A count below the held amount leaves 0 available and the rest as a shortfall. */
export function getAvailableQty({qty, held}: {qty: number; held: number}): number {
  return Math.max(qty - held, 0);
}

/** Returns the tier that prices `quantity`, or the first tier when `quantity` is below all of them. */
export function selectPriceTier<Tier extends {minQty: number}>(
  priceTiers: Tier[],
  quantity: number,
): Tier | undefined {
  return priceTiers.filter(tier => tier.minQty <= quantity).at(-1) ?? priceTiers[0];
}
