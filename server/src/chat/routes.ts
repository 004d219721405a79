import {chatRoutes, sendMessageEvent} from '@seamlane/contract/chat';
import type {Area} from '../platform/area';
import {defineEndpoint, defineQueryEndpoint} from '../platform/http/endpoint';
import {defineSocketEndpoint} from '../platform/realtime/socketEndpoint';
import {buildMessagePageStatement} from './queries';
import {markThreadRead, searchMessages, sendOfficeMessage, sendSupplierMessage} from './service';

export const chatArea: Area = {
  endpoints: [
    ...[chatRoutes.listMessages, chatRoutes.listOfficeMessages].map(route =>
      defineQueryEndpoint(route, ({params, query}) =>
        buildMessagePageStatement(params.threadId, query),
      ),
    ),
    defineEndpoint(chatRoutes.sendMessage, (context, {actor, params, body}) =>
      sendSupplierMessage(context, actor, params.threadId, body),
    ),
    defineEndpoint(chatRoutes.sendOfficeMessage, (context, {actor, params, body}) =>
      sendOfficeMessage(context, actor, params.threadId, body),
    ),
    ...[chatRoutes.searchMessages, chatRoutes.searchOfficeMessages].map(route =>
      defineEndpoint(route, (context, {actor, params, query}) =>
        searchMessages(context, actor, params.threadId, query),
      ),
    ),
    ...[chatRoutes.markThreadRead, chatRoutes.markOfficeThreadRead].map(route =>
      defineEndpoint(route, (context, {actor, params, body}) =>
        markThreadRead(context, actor, params.threadId, body.seq),
      ),
    ),
  ],
  socketEndpoints: [
    defineSocketEndpoint(sendMessageEvent, (context, {actor, payload: {threadId, ...input}}) =>
      sendSupplierMessage(context, actor, threadId, input),
    ),
  ],
};
