import {
  CATEGORIES,
  createTextSchema,
  idSchema,
  SERVICES,
  sharedTexts,
  type LabelKey,
  type Page,
} from '@seamlane/contract';
import type {Supplier, SupplierQuery} from '@seamlane/contract/profiles';
import * as z from 'zod';
import type {Context} from '../platform/context';
import {buildPage, parseCursor} from '../platform/database/cursor';
import {requireFound} from '../platform/errors';
import {selectSupplier, selectSuppliers} from './directoryQueries';

const cursorSchema = z.tuple([createTextSchema(1000), idSchema]);

function isLabelMatch(key: LabelKey, searchTerm: string): boolean {
  return Object.values(sharedTexts.labels[key]).some(label =>
    label.toLowerCase().includes(searchTerm.toLowerCase()),
  );
}

export async function listSuppliers(
  {database}: Context,
  query: SupplierQuery,
): Promise<Page<Supplier>> {
  const suppliers = await selectSuppliers(database, {
    ...query,
    after: parseCursor(cursorSchema, query.cursor),
    searchedCodes: {
      categories: CATEGORIES.filter(code => isLabelMatch(`category.${code}`, query.search)),
      services: SERVICES.filter(code => isLabelMatch(`service.${code}`, query.search)),
    },
  });
  return buildPage(suppliers, query.limit, supplier => [supplier.name, supplier.id]);
}

export async function getSupplier({database}: Context, businessId: string): Promise<Supplier> {
  return requireFound(await selectSupplier(database, businessId));
}
