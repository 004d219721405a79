import {createOfficeRoute, defineRoutes} from '../api/route';
import {messageSchema} from '../chat/schemas';
import {threadParamsSchema} from '../threads/rules';
import {idSchema} from '../values/strings';
import {
  priceReplyInputSchema,
  priceRequestInputSchema,
  pricingSchema,
  quoteInputSchema,
  quoteRejectionSchema,
} from './schemas';

const quoteParamsSchema = threadParamsSchema.extend({quoteId: idSchema});

const getPricing = {
  method: 'GET',
  path: '/threads/:threadId/pricing',
  summary: 'Read the agreed price and the state of each quote and price request',
  permission: 'orders.read',
  params: threadParamsSchema,
  response: pricingSchema,
} as const;

export const quoteRoutes = defineRoutes({
  getPricing,
  getOfficePricing: createOfficeRoute(getPricing),
  sendQuote: {
    method: 'POST',
    path: '/threads/:threadId/quotes',
    summary: 'Send a quote, which supersedes the undecided one',
    permission: 'quotes.send',
    params: threadParamsSchema,
    body: quoteInputSchema,
    response: messageSchema,
  },
  approveQuote: {
    method: 'POST',
    path: '/office/threads/:threadId/quotes/:quoteId/approve',
    summary: 'Approve an undecided quote, which sets the agreed price',
    permission: 'office.operate',
    params: quoteParamsSchema,
  },
  rejectQuote: {
    method: 'POST',
    path: '/office/threads/:threadId/quotes/:quoteId/reject',
    summary: 'Reject an undecided quote',
    permission: 'office.operate',
    params: quoteParamsSchema,
    body: quoteRejectionSchema,
  },
  requestPrice: {
    method: 'POST',
    path: '/office/threads/:threadId/price-requests',
    summary: 'Ask the supplier for a price',
    permission: 'office.operate',
    params: threadParamsSchema,
    body: priceRequestInputSchema,
    response: messageSchema,
  },
  replyToPriceRequest: {
    method: 'POST',
    path: '/threads/:threadId/price-requests/:requestId/reply',
    summary: 'Answer a price request',
    permission: 'quotes.send',
    params: threadParamsSchema.extend({requestId: idSchema}),
    body: priceReplyInputSchema,
    response: messageSchema,
  },
});
