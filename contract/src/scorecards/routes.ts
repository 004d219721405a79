import * as z from 'zod';
import {defineRoutes} from '../api/route';
import {idSchema} from '../values/strings';
import {scorecardSchema} from './schemas';

export const scorecardRoutes = defineRoutes({
  getScorecard: {
    method: 'GET',
    path: '/scorecard',
    summary: "Get the scorecard of the caller's business",
    permission: 'performance.read',
    response: scorecardSchema,
  },
  getSupplierScorecard: {
    method: 'GET',
    path: '/office/suppliers/:businessId/scorecard',
    summary: 'Get the same scorecard that a supplier sees',
    permission: 'office.operate',
    params: z.object({businessId: idSchema}),
    response: scorecardSchema,
  },
});
