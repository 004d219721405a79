import {stockRoutes} from '@seamlane/contract/stock';
import type {Area} from '../platform/area';
import {defineEndpoint} from '../platform/http/endpoint';
import {archiveItem, restoreItem} from './archiveService';
import {confirmItems, recountItem} from './countService';
import {createItem, updateItem} from './itemService';
import {
  getItem,
  getStockSummary,
  listBusinessItems,
  listItemHistory,
  searchApprovedItems,
} from './readService';

export const stockArea: Area = {
  endpoints: [
    defineEndpoint(stockRoutes.getStockSummary, (context, {actor}) =>
      getStockSummary(context, actor.businessId),
    ),
    defineEndpoint(stockRoutes.listStockItems, (context, {actor, query}) =>
      listBusinessItems(context, actor.businessId, query),
    ),
    defineEndpoint(stockRoutes.searchOfficeStock, (context, {query}) =>
      searchApprovedItems(context, query),
    ),
    ...[stockRoutes.getStockItem, stockRoutes.getOfficeStockItem].map(route =>
      defineEndpoint(route, (context, {actor, params}) => getItem(context, actor, params.itemId)),
    ),
    ...[stockRoutes.listStockHistory, stockRoutes.listOfficeStockHistory].map(route =>
      defineEndpoint(route, (context, {actor, params, query}) =>
        listItemHistory(context, actor, params.itemId, query),
      ),
    ),
    defineEndpoint(stockRoutes.createStockItem, (context, {actor, body}) =>
      createItem(context, actor, body),
    ),
    defineEndpoint(stockRoutes.updateStockItem, (context, {actor, params, body}) =>
      updateItem(context, actor, params.itemId, body),
    ),
    defineEndpoint(stockRoutes.archiveStockItem, (context, {actor, params}) =>
      archiveItem(context, actor.businessId, params.itemId),
    ),
    defineEndpoint(stockRoutes.restoreStockItem, (context, {actor, params}) =>
      restoreItem(context, actor.businessId, params.itemId),
    ),
    defineEndpoint(stockRoutes.recountStockItem, (context, {actor, params, body}) =>
      recountItem(context, actor, params.itemId, body.counts),
    ),
    defineEndpoint(stockRoutes.confirmStockItems, (context, {actor, body}) =>
      confirmItems(context, actor, body.itemIds),
    ),
  ],
};
