import {defineRoutes} from '../api/route';
import {officeOrderSchema} from '../orders/schemas';
import {acceptanceSchema, threadDetailSchema} from '../orders/threadSchemas';
import {orderParamsSchema, threadParamsSchema} from '../threads/rules';
import {offerMessageSchema, offerRequestSchema, reasonRequestSchema} from './schemas';

export const offerRoutes = defineRoutes({
  acceptOffer: {
    method: 'POST',
    path: '/threads/:threadId/accept',
    summary: 'Accept an offer. The first supplier wins, and the others get a 409',
    permission: 'offers.respond',
    params: threadParamsSchema,
    body: acceptanceSchema,
    response: threadDetailSchema,
  },
  declineOffer: {
    method: 'POST',
    path: '/threads/:threadId/decline',
    summary: 'Decline an offer',
    permission: 'offers.respond',
    params: threadParamsSchema,
    body: reasonRequestSchema,
    response: threadDetailSchema,
  },
  askQuestion: {
    method: 'POST',
    path: '/threads/:threadId/ask',
    summary: 'Ask a question about an offer, which pauses its clock',
    permission: 'offers.respond',
    params: threadParamsSchema,
    body: offerMessageSchema,
    response: threadDetailSchema,
  },
  offerOrder: {
    method: 'POST',
    path: '/office/orders/:orderId/offers',
    summary: 'Offer an order to approved suppliers. An offer that is still live is left unchanged',
    permission: 'office.operate',
    params: orderParamsSchema,
    body: offerRequestSchema,
    creates: true,
    response: officeOrderSchema,
  },
  answerQuestion: {
    method: 'POST',
    path: '/office/threads/:threadId/answer',
    summary: "Answer a supplier's question, which resumes the offer's clock",
    permission: 'office.operate',
    params: threadParamsSchema,
    body: offerMessageSchema,
  },
  remindSupplier: {
    method: 'POST',
    path: '/office/threads/:threadId/remind',
    summary: 'Remind a supplier of a live offer or an active order',
    permission: 'office.operate',
    params: threadParamsSchema,
  },
  sendClarification: {
    method: 'POST',
    path: '/office/orders/:orderId/clarifications',
    summary: 'Send one message to every live thread of an order. No paused clock resumes',
    permission: 'office.operate',
    params: orderParamsSchema,
    body: offerMessageSchema,
  },
  releaseWinner: {
    method: 'POST',
    path: '/office/orders/:orderId/release',
    summary: 'Take an order back from its supplier, so that it can be offered again',
    permission: 'office.operate',
    params: orderParamsSchema,
    body: reasonRequestSchema,
    response: officeOrderSchema,
  },
});
