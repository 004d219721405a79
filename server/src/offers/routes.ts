import {offerRoutes} from '@seamlane/contract/offers';
import type {Area} from '../platform/area';
import {defineEndpoint} from '../platform/http/endpoint';
import {defineScheduledJob} from '../platform/jobs/jobs';
import {expireOffers} from './expiryJob';
import {answerQuestion, remindSupplier, sendClarification} from './followUpService';
import {offerOrder, releaseWinner} from './offerService';
import {acceptOffer, askQuestion, declineOffer} from './responseService';

export const offerArea: Area = {
  endpoints: [
    defineEndpoint(offerRoutes.acceptOffer, (context, {actor, params, body}) =>
      acceptOffer(context, actor, params.threadId, body.expectedTerms),
    ),
    defineEndpoint(offerRoutes.declineOffer, (context, {actor, params, body}) =>
      declineOffer(context, actor, params.threadId, body.reason),
    ),
    defineEndpoint(offerRoutes.askQuestion, (context, {actor, params, body}) =>
      askQuestion(context, actor, params.threadId, body.text),
    ),
    defineEndpoint(offerRoutes.offerOrder, (context, {actor, params, body}) =>
      offerOrder(context, actor, params.orderId, body),
    ),
    defineEndpoint(offerRoutes.answerQuestion, (context, {actor, params, body}) =>
      answerQuestion(context, actor, params.threadId, body.text),
    ),
    defineEndpoint(offerRoutes.remindSupplier, (context, {actor, params}) =>
      remindSupplier(context, actor, params.threadId),
    ),
    defineEndpoint(offerRoutes.sendClarification, (context, {actor, params, body}) =>
      sendClarification(context, actor, params.orderId, body.text),
    ),
    defineEndpoint(offerRoutes.releaseWinner, (context, {actor, params, body}) =>
      releaseWinner(context, actor, params.orderId, body.reason),
    ),
  ],
  jobHandlers: [defineScheduledJob('expire_offers', '* * * * *', expireOffers)],
};
