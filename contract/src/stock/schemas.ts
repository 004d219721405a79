import * as z from 'zod';
import {storedFileSchema} from '../files/schemas';
import {timestampSchema} from '../values/dates';
import {addIssue} from '../values/issues';
import {
  amountSchema,
  CURRENCIES,
  currencySchema,
  priceBasisSchema,
  priceSchema,
} from '../values/money';
import {positiveQuantitySchema, quantitySchema, unitSchema} from '../values/quantities';
import {allowBlank, createTextSchema, idSchema, normalizeTypedText} from '../values/strings';
import {categorySchema} from '../vocabulary/codes';
import {getVariantKey} from './rules';

export const MAX_ITEM_VARIANTS = 600;
/** One save can remove every variant and add as many. The server limits the resulting count. */
const MAX_SAVED_VARIANTS = 2 * MAX_ITEM_VARIANTS;
export const MAX_ITEM_PHOTOS = 6;
export const MAX_PRICE_TIERS = 8;
export const MAX_CONFIRMED_ITEMS = 5000;

/** Returns a refinement that reports each array element whose key repeats an earlier one. */
export function rejectDuplicates<Element>(getKey: (element: Element) => string) {
  return (elements: Element[], context: z.RefinementCtx) => {
    const keys = elements.map(getKey);
    keys.forEach((key, index) => {
      if (keys.indexOf(key) < index) {
        addIssue(context, {code: 'duplicate_value', path: [index]});
      }
    });
  };
}

export const styleNumberSchema = createTextSchema(60).overwrite(normalizeTypedText).min(1).max(60);
export const itemNameSchema = createTextSchema(200);
export const variantLabelSchema = createTextSchema(40).overwrite(normalizeTypedText).max(40);
const variantNameSchema = z.object({colour: variantLabelSchema, size: variantLabelSchema});

const priceTiersSchema = z
  .array(z.object({minQty: positiveQuantitySchema, unitPrice: priceSchema}))
  .max(MAX_PRICE_TIERS)
  .superRefine((tiers, context) => {
    tiers.forEach((tier, index) => {
      const previousTier = tiers[index - 1];
      if (previousTier && tier.minQty <= previousTier.minQty) {
        addIssue(context, {
          code: 'price_tiers_not_increasing',
          values: {previous: previousTier.minQty},
          path: [index, 'minQty'],
        });
      }
    });
  });
export type PriceTier = z.infer<typeof priceTiersSchema>[number];

export const itemDetailsSchema = z.object({
  styleNumber: styleNumberSchema,
  name: itemNameSchema.default(''),
  category: allowBlank(categorySchema),
  unit: unitSchema.default('pcs'),
  photoFileIds: z.array(idSchema).max(MAX_ITEM_PHOTOS).default([]),
  currency: currencySchema.default('USD'),
  priceBasis: priceBasisSchema.default(1),
  priceTiers: priceTiersSchema.default([]),
});
export type ItemDetails = z.infer<typeof itemDetailsSchema>;

export const newItemSchema = itemDetailsSchema.extend({
  variants: z
    .array(variantNameSchema.extend({qty: quantitySchema}))
    .max(MAX_SAVED_VARIANTS, {abort: true})
    .superRefine(rejectDuplicates(getVariantKey)),
});
export type NewItem = z.infer<typeof newItemSchema>;

const variantChangeSchema = variantNameSchema.extend({
  previousQty: quantitySchema
    .nullable()
    .describe('The quantity that the editor loaded, or null for a new variant'),
  qty: quantitySchema.nullable().describe('Null removes the variant'),
});
export type VariantChange = z.infer<typeof variantChangeSchema>;

export const itemUpdateSchema = itemDetailsSchema.extend({
  variantChanges: z
    .array(variantChangeSchema)
    .max(MAX_SAVED_VARIANTS, {abort: true})
    .superRefine(rejectDuplicates(getVariantKey))
    .default([]),
});
export type ItemUpdate = z.infer<typeof itemUpdateSchema>;

export const variantCountsSchema = z
  .array(z.object({variantId: idSchema, qty: quantitySchema}))
  .min(1)
  .max(MAX_ITEM_VARIANTS, {abort: true})
  .superRefine(rejectDuplicates(count => count.variantId));
export type VariantCount = z.infer<typeof variantCountsSchema>[number];

export const recountSchema = z.object({counts: variantCountsSchema});

export const STOCK_FILTERS = ['all', 'stale', 'held', 'out', 'archived'] as const;
export type StockFilter = (typeof STOCK_FILTERS)[number];

export const stockSummarySchema = z.object({
  itemCounts: z.record(z.enum(STOCK_FILTERS), z.number()),
  openRequestCount: z.number(),
});
export type StockSummary = z.infer<typeof stockSummarySchema>;

export const stockListItemSchema = z.object({
  id: idSchema,
  businessId: idSchema,
  businessName: z.string(),
  styleNumber: z.string(),
  name: z.string(),
  category: categorySchema.nullable(),
  unit: unitSchema,
  photos: z.array(storedFileSchema).describe('A list has only the first photo'),
  currency: z.enum(CURRENCIES),
  priceBasis: priceBasisSchema,
  priceTiers: z.array(z.object({minQty: z.number(), unitPrice: amountSchema})),
  colours: z.array(z.string()),
  sizes: z.array(z.string()),
  onHand: z.number(),
  held: z.number(),
  available: z.number(),
  shortfall: z.number().describe('How much of the held amount is not on hand'),
  lastConfirmedAt: timestampSchema.nullable(),
  isStale: z.boolean(),
  isArchived: z.boolean(),
  hasOpenRequest: z.boolean(),
});
export type StockListItem = z.infer<typeof stockListItemSchema>;

const stockVariantSchema = z.object({
  id: idSchema,
  colour: z.string(),
  size: z.string(),
  qty: z.number(),
  held: z.number(),
});
export type StockVariant = z.infer<typeof stockVariantSchema>;

export const stockItemSchema = stockListItemSchema.extend({variants: z.array(stockVariantSchema)});
export type StockItem = z.infer<typeof stockItemSchema>;

const ledgerReasonSchema = z.enum([
  'edit',
  'recount',
  'confirmation',
  'import',
  'check',
  'hold_accepted',
  'hold_declined',
  'hold_ended',
  'shipment',
  'shipment_undone',
]);
export type LedgerReason = z.infer<typeof ledgerReasonSchema>;

export const ledgerEntrySchema = z.object({
  id: z.number(),
  reason: ledgerReasonSchema,
  actorKind: z.enum(['supplier', 'former_member', 'staff', 'warehouse', 'system']),
  actorName: z.string().nullable(),
  orderReference: z.string().nullable(),
  holdQty: z.number().nullable(),
  onHandBefore: z.number(),
  onHandAfter: z.number(),
  changes: z.array(
    z.object({colour: z.string(), size: z.string(), before: z.number(), after: z.number()}),
  ),
  createdAt: timestampSchema,
});
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;
