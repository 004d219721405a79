import {quoteRoutes} from '@seamlane/contract/quotes';
import type {Area} from '../platform/area';
import {defineEndpoint, defineQueryEndpoint} from '../platform/http/endpoint';
import {replyToPriceRequest, requestPrice} from './priceRequestService';
import {buildPricingStatement} from './queries';
import {decideQuote, sendQuote} from './quoteService';

export const quoteArea: Area = {
  endpoints: [
    ...[quoteRoutes.getPricing, quoteRoutes.getOfficePricing].map(route =>
      defineQueryEndpoint(route, ({params}) => buildPricingStatement(params.threadId)),
    ),
    defineEndpoint(quoteRoutes.sendQuote, (context, {actor, params, body}) =>
      sendQuote(context, actor, params.threadId, body),
    ),
    defineEndpoint(quoteRoutes.approveQuote, (context, {actor, params}) =>
      decideQuote(context, actor, params, {status: 'approved'}),
    ),
    defineEndpoint(quoteRoutes.rejectQuote, (context, {actor, params, body}) =>
      decideQuote(context, actor, params, {status: 'rejected', reason: body.reason}),
    ),
    defineEndpoint(quoteRoutes.requestPrice, (context, {actor, params, body}) =>
      requestPrice(context, actor, params.threadId, body),
    ),
    defineEndpoint(quoteRoutes.replyToPriceRequest, (context, {actor, params, body}) =>
      replyToPriceRequest(context, actor, params, body),
    ),
  ],
};
