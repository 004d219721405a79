import {stockSheetRoutes} from '@seamlane/contract/stock-sheets';
import type {Area} from '../platform/area';
import {defineEndpoint} from '../platform/http/endpoint';
import {exportStock} from './exportService';
import {applyImport, createImport, listImportEntries, previewImport} from './importService';

export const stockSheetArea: Area = {
  endpoints: [
    defineEndpoint(stockSheetRoutes.createStockImport, (context, {actor, query, upload}) =>
      createImport(context, actor, {...upload, name: query.name ?? upload.name}),
    ),
    defineEndpoint(stockSheetRoutes.previewStockImport, (context, {actor, params, body}) =>
      previewImport(context, actor, params.importId, body),
    ),
    defineEndpoint(stockSheetRoutes.listStockImportEntries, (context, {actor, params, query}) =>
      listImportEntries(context, actor, params.importId, query),
    ),
    defineEndpoint(stockSheetRoutes.applyStockImport, (context, {actor, params, body}) =>
      applyImport(context, actor, params.importId, body),
    ),
    defineEndpoint(stockSheetRoutes.exportStock, (context, {actor}) => exportStock(context, actor)),
  ],
};
