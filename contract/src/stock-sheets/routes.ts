import * as z from 'zod';
import {createPageSchema, pageQuerySchema} from '../api/pagination';
import {defineRoutes} from '../api/route';
import {createRequiredTextSchema, idSchema} from '../values/strings';
import {SHEET_LIMITS} from './rules';
import {
  importEntrySchema,
  importMappingSchema,
  importOutcomeSchema,
  importSummarySchema,
  stockImportSchema,
} from './schemas';

const importParamsSchema = z.object({importId: idSchema});

export const stockSheetRoutes = defineRoutes({
  createStockImport: {
    method: 'POST',
    path: '/stock/imports',
    summary:
      'Upload an XLSX or CSV file and get its proposed column mapping. An import lasts a day',
    permission: 'stock.edit',
    query: z.object({
      name: createRequiredTextSchema(255)
        .optional()
        .describe('Overrides the file name of the multipart part'),
    }),
    upload: {maxBytes: SHEET_LIMITS.fileBytes},
    response: stockImportSchema,
  },
  previewStockImport: {
    method: 'PUT',
    path: '/stock/imports/:importId/mapping',
    summary: 'Read the file with a column mapping and compare it with the stock on hand',
    permission: 'stock.edit',
    params: importParamsSchema,
    body: importMappingSchema,
    response: importSummarySchema,
  },
  listStockImportEntries: {
    method: 'GET',
    path: '/stock/imports/:importId/entries',
    summary: 'List the previewed quantities that have one outcome, in file order',
    permission: 'stock.edit',
    params: importParamsSchema,
    query: pageQuerySchema.extend({outcome: importOutcomeSchema}),
    response: createPageSchema(importEntrySchema),
  },
  applyStockImport: {
    method: 'POST',
    path: '/stock/imports/:importId/apply',
    summary: 'Write the previewed quantities in one transaction. A repeated call changes nothing',
    permission: 'stock.edit',
    params: importParamsSchema,
    body: z.object({
      overwriteConflicts: z
        .boolean()
        .default(false)
        .describe("Use the file's quantity for the conflicts of the preview"),
    }),
    response: importSummarySchema,
  },
  exportStock: {
    method: 'GET',
    path: '/stock/export',
    summary: 'Download the stock as a workbook that can be edited and imported again',
    permission: 'stock.read',
    response: 'binary',
  },
});
