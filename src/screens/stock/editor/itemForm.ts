import type {SchemaForm} from '@seamlane/client';
import {allowBlank, quantitySchema} from '@seamlane/contract';
import {storedFileSchema} from '@seamlane/contract/files';
import {
  getVariantKey,
  indexVariants,
  itemDetailsSchema,
  listVariantAxes,
  type NewItem,
  type StockItem,
  type VariantChange,
} from '@seamlane/contract/stock';
import {unionBy} from 'es-toolkit';
import {v4 as generateUuid} from 'uuid';
import * as z from 'zod';

/**
 * The colours or the sizes of the grid. `id` names the entry's form fields, which a label cannot,
 * since it may contain dots. An axis that the item does not vary by has one entry with an empty label.
 */
const axisSchema = z.array(z.object({id: z.string(), label: z.string()}));
export type AxisEntry = z.infer<typeof axisSchema>[number];
export type Axes = Record<'colours' | 'sizes', AxisEntry[]>;

export type Variant = NewItem['variants'][number];

export function createAxisEntry(label: string): AxisEntry {
  return {id: generateUuid(), label};
}

function createAxis(labels: string[]): AxisEntry[] {
  return (labels.length > 0 ? labels : ['']).map(createAxisEntry);
}

export function listGridCells({colours, sizes}: Axes) {
  return colours.flatMap(colour =>
    sizes.map(size => {
      const id = `${colour.id}_${size.id}`;
      return {id, name: `quantities.${id}` as const, colour: colour.label, size: size.label};
    }),
  );
}

export const itemFormSchema = itemDetailsSchema
  .omit({photoFileIds: true})
  .extend({
    photos: z.array(storedFileSchema),
    colours: axisSchema,
    sizes: axisSchema,
    quantities: z.record(z.string(), allowBlank(quantitySchema)),
  })
  .transform(({photos, colours, sizes, quantities, ...details}): NewItem => ({
    ...details,
    photoFileIds: photos.map(photo => photo.id),
    variants: listGridCells({colours, sizes}).flatMap(({id, colour, size}) => {
      const qty = quantities[id] ?? null;
      return qty === null ? [] : {colour, size, qty};
    }),
  }));

type ItemFormValues = z.input<typeof itemFormSchema>;
export type ItemForm = SchemaForm<ItemFormValues, NewItem>;

export function buildFormValues(item?: StockItem): ItemFormValues {
  const variants = item?.variants ?? [];
  const labels = listVariantAxes(variants);
  const axes = {colours: createAxis(labels.colours), sizes: createAxis(labels.sizes)};
  const variantsByKey = indexVariants(variants);
  return {
    styleNumber: item?.styleNumber ?? '',
    name: item?.name ?? '',
    category: item?.category ?? null,
    unit: item?.unit ?? 'pcs',
    photos: item?.photos ?? [],
    currency: item?.currency ?? 'USD',
    priceBasis: item?.priceBasis ?? 1,
    priceTiers: item?.priceTiers ?? [],
    ...axes,
    quantities: Object.fromEntries(
      listGridCells(axes).map(cell => [
        cell.id,
        String(variantsByKey.get(getVariantKey(cell))?.qty ?? ''),
      ]),
    ),
  };
}

/** Lists only what the user changed, so that saving leaves every other quantity as the server has it. */
export function listVariantChanges(
  loadedVariants: Variant[],
  editedVariants: Variant[],
): VariantChange[] {
  const loadedByKey = indexVariants(loadedVariants);
  const editedByKey = indexVariants(editedVariants);
  return unionBy(editedVariants, loadedVariants, getVariantKey)
    .map(variant => ({
      colour: variant.colour,
      size: variant.size,
      previousQty: loadedByKey.get(getVariantKey(variant))?.qty ?? null,
      qty: editedByKey.get(getVariantKey(variant))?.qty ?? null,
    }))
    .filter(change => change.qty !== change.previousQty);
}

/**
 * Copies into the grid each quantity that was recounted since `loadedVariants`, and returns the
 * variants that the next save is compared with.
 */
export function adoptRecounts(
  form: ItemForm,
  loadedVariants: Variant[],
  latestVariants: Variant[],
): Variant[] {
  const loadedByKey = indexVariants(loadedVariants);
  const cellsByKey = indexVariants(listGridCells(form.getValues()));
  for (const [key, {qty}] of indexVariants(latestVariants)) {
    const cell = cellsByKey.get(key);
    if (cell && loadedByKey.get(key)?.qty !== qty) {
      form.setValue(cell.name, String(qty), {shouldDirty: true});
    }
  }
  // A variant that the grid never showed must not count as removed.
  return latestVariants.filter(
    variant => loadedByKey.has(getVariantKey(variant)) || cellsByKey.has(getVariantKey(variant)),
  );
}
