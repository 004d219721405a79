import {stockRequestRoutes} from '@seamlane/contract/stock-requests';
import type {Area} from '../platform/area';
import {defineEndpoint} from '../platform/http/endpoint';
import {defineScheduledJob} from '../platform/jobs/jobs';
import {answerRequest} from './answerService';
import {listRequests} from './readService';
import {endOverdueHolds, releaseRequest} from './releaseService';
import {requestChecks, requestHold} from './requestService';
import {createWarehouseLink} from './warehouse/linkService';
import {createWarehouseRouter} from './warehouse/router';

export const stockRequestArea: Area = {
  endpoints: [
    ...[stockRequestRoutes.listStockRequests, stockRequestRoutes.listOfficeStockRequests].map(
      route =>
        defineEndpoint(route, (context, {actor, query}) =>
          listRequests(context, actor.businessId, query),
        ),
    ),
    defineEndpoint(stockRequestRoutes.answerStockRequest, (context, {actor, params, body}) =>
      answerRequest(context, actor, params.requestId, body),
    ),
    defineEndpoint(stockRequestRoutes.createWarehouseLink, (context, {actor, params}) =>
      createWarehouseLink(context, actor, params.requestId),
    ),
    defineEndpoint(stockRequestRoutes.requestStockChecks, (context, {actor, body}) =>
      requestChecks(context, actor, body),
    ),
    defineEndpoint(stockRequestRoutes.requestStockHold, (context, {actor, params, body}) =>
      requestHold(context, actor, params.itemId, body),
    ),
    defineEndpoint(stockRequestRoutes.releaseStockRequest, (context, {actor, params}) =>
      releaseRequest(context, actor, params.requestId),
    ),
  ],
  jobHandlers: [defineScheduledJob('end_overdue_holds', '*/15 * * * *', endOverdueHolds)],
  createPageRouter: createWarehouseRouter,
};
