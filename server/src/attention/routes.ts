import {attentionRoutes} from '@seamlane/contract/attention';
import type {Area} from '../platform/area';
import {defineEndpoint} from '../platform/http/endpoint';
import {listAttentionItems, listTodos} from './service';

export const attentionArea: Area = {
  endpoints: [
    defineEndpoint(attentionRoutes.listAttentionItems, (context, {actor, query}) =>
      listAttentionItems(context, actor, query),
    ),
    defineEndpoint(attentionRoutes.listTodos, (context, {actor}) => listTodos(context, actor)),
  ],
};
