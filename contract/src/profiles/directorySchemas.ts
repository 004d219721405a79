import * as z from 'zod';
import {pageQuerySchema} from '../api/pagination';
import {idSchema, searchTermSchema} from '../values/strings';
import {
  businessStatusSchema,
  categorySchema,
  qualityLevelSchema,
  serviceSchema,
  workModeKindSchema,
} from '../vocabulary/codes';
import {profileSchema} from './schemas';

/** Head office does not see a business before it submits its application. */
export const supplierStatusSchema = businessStatusSchema.exclude(['draft']);

export const supplierQuerySchema = pageQuerySchema.extend({
  search: searchTermSchema.describe(
    'Part of a name, city, description, certificate, category or service, in either language',
  ),
  status: supplierStatusSchema.default('approved'),
  category: categorySchema.optional(),
  service: serviceSchema.optional(),
  workMode: workModeKindSchema.optional(),
  qualityLevel: qualityLevelSchema.optional(),
});
export type SupplierQuery = z.infer<typeof supplierQuerySchema>;

export const supplierSchema = z.object({
  id: idSchema,
  name: z.string(),
  status: supplierStatusSchema,
  hasApplication: z.boolean(),
  timeZone: z.string(),
  owner: z.object({name: z.string(), email: z.string()}).nullable(),
  profile: profileSchema,
});
export type Supplier = z.infer<typeof supplierSchema>;
