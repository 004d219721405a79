import {matchingRoutes} from '@seamlane/contract/matching';
import type {Area} from '../platform/area';
import {defineEndpoint} from '../platform/http/endpoint';
import {listMatches} from './service';

export const matchingArea: Area = {
  endpoints: [
    defineEndpoint(matchingRoutes.listMatches, (context, {params, query}) =>
      listMatches(context, params.orderId, query.search),
    ),
  ],
};
