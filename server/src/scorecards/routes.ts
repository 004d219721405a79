import {scorecardRoutes} from '@seamlane/contract/scorecards';
import type {Area} from '../platform/area';
import {defineEndpoint} from '../platform/http/endpoint';
import {getScorecard} from './service';

export const scorecardArea: Area = {
  endpoints: [
    defineEndpoint(scorecardRoutes.getScorecard, (context, {actor}) =>
      getScorecard(context, actor.businessId),
    ),
    defineEndpoint(scorecardRoutes.getSupplierScorecard, (context, {params}) =>
      getScorecard(context, params.businessId),
    ),
  ],
};
