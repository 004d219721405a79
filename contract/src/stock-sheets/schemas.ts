import * as z from 'zod';
import {errorResponseSchema} from '../api/errors';
import {amountSchema, CURRENCIES, currencySchema} from '../values/money';
import {idSchema} from '../values/strings';
import {COLUMN_ROLES, SHEET_LIMITS} from './rules';

const columnRoleSchema = z.enum(COLUMN_ROLES);

const importTableSchema = z.object({
  sheetName: z.string().describe('Empty for a CSV file'),
  isHidden: z.boolean(),
  firstRowNumber: z.number(),
  lastRowNumber: z.number(),
  isIncluded: z.boolean(),
  columns: z.array(
    z.object({header: z.string(), samples: z.array(z.string()), role: columnRoleSchema}),
  ),
});
export type ImportTable = z.infer<typeof importTableSchema>;

export const stockImportSchema = z.object({
  id: idSchema,
  fileName: z.string(),
  tables: z.array(importTableSchema).describe('The tables of the file, with a proposed mapping'),
});
export type StockImport = z.infer<typeof stockImportSchema>;

export const importMappingSchema = z.object({
  tables: z
    .array(
      z.object({
        isIncluded: z.boolean(),
        roles: z.array(columnRoleSchema).max(SHEET_LIMITS.columns),
      }),
    )
    .max(SHEET_LIMITS.tables)
    .describe('One element for each table of the import, with one role for each of its columns'),
  currency: currencySchema.describe('For prices whose currency the file does not state'),
});
export type ImportMapping = z.infer<typeof importMappingSchema>;

/** A `conflict` is a quantity that changed in the app after the file was exported or previewed. */
export const IMPORT_OUTCOMES = ['faulty', 'conflict', 'changed', 'new', 'unchanged'] as const;
export type ImportOutcome = (typeof IMPORT_OUTCOMES)[number];
export const importOutcomeSchema = z.enum(IMPORT_OUTCOMES);

export const importSummarySchema = z.object({counts: z.record(importOutcomeSchema, z.number())});
export type ImportSummary = z.infer<typeof importSummarySchema>;

export const importEntrySchema = z.object({
  position: z.number(),
  outcome: importOutcomeSchema,
  sheetName: z.string(),
  rowNumber: z.number(),
  style: z.string(),
  name: z.string().nullable(),
  colour: z.string(),
  size: z.string(),
  qty: z.number().nullable().describe('The quantity in the file'),
  currentQty: z.number().nullable().describe('The quantity on hand'),
  price: amountSchema.nullable(),
  currency: z.enum(CURRENCIES),
  fault: errorResponseSchema.shape.error.pick({code: true, values: true}).nullable(),
});
export type ImportEntry = z.infer<typeof importEntrySchema>;
