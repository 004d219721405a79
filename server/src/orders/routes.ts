import {orderRoutes} from '@seamlane/contract/orders';
import type {Area} from '../platform/area';
import {parseCursor, timestampSortKeySchema} from '../platform/database/cursor';
import {defineEndpoint, defineQueryEndpoint} from '../platform/http/endpoint';
import {createOrder, editOrder, repeatOrder} from './draftService';
import {moveDueDate} from './dueDateService';
import {exportOrders} from './exportService';
import {getOfficeOrder, getThreadDetail, listOfficeOrders, listOrderHistory} from './readService';
import {cancelOrder, closeOrder, setStaffOwner} from './service';
import {buildThreadCountsStatement, buildThreadPageStatement} from './threadQueries';

export const orderArea: Area = {
  endpoints: [
    defineQueryEndpoint(orderRoutes.listThreads, ({query}, now) =>
      buildThreadPageStatement(query, now, parseCursor(timestampSortKeySchema, query.cursor)),
    ),
    defineQueryEndpoint(orderRoutes.countThreads, ({query}) =>
      buildThreadCountsStatement(query.search),
    ),
    defineEndpoint(orderRoutes.getThread, (context, {actor, params}) =>
      getThreadDetail(context, actor, params.threadId),
    ),
    defineEndpoint(orderRoutes.listOfficeOrders, (context, {actor, query}) =>
      listOfficeOrders(context, actor, query),
    ),
    defineEndpoint(orderRoutes.exportOrders, (context, {actor, query}) =>
      exportOrders(context, actor, query),
    ),
    defineEndpoint(orderRoutes.createOrder, (context, {actor, body}) =>
      createOrder(context, actor, body),
    ),
    defineEndpoint(orderRoutes.getOfficeOrder, (context, {params}) =>
      getOfficeOrder(context, params.orderId),
    ),
    defineEndpoint(orderRoutes.updateOrder, (context, {actor, params, body}) =>
      editOrder(context, actor, params.orderId, body),
    ),
    defineEndpoint(orderRoutes.moveDueDate, (context, {actor, params, body}) =>
      moveDueDate(context, actor, params.orderId, body.dueDate),
    ),
    defineEndpoint(orderRoutes.setStaffOwner, (context, {actor, params, body}) =>
      setStaffOwner(context, actor, params.orderId, body.staffOwnerId),
    ),
    defineEndpoint(orderRoutes.repeatOrder, (context, {actor, params, body}) =>
      repeatOrder(context, actor, params.orderId, body.dueDate),
    ),
    defineEndpoint(orderRoutes.cancelOrder, (context, {actor, params, body}) =>
      cancelOrder(context, actor, params.orderId, body.reason),
    ),
    defineEndpoint(orderRoutes.closeOrder, (context, {actor, params}) =>
      closeOrder(context, actor, params.orderId),
    ),
    defineEndpoint(orderRoutes.listOrderHistory, (context, {params, query}) =>
      listOrderHistory(context, params.orderId, query),
    ),
  ],
};
