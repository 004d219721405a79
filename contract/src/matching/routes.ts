import * as z from 'zod';
import {defineRoutes} from '../api/route';
import {orderParamsSchema} from '../threads/rules';
import {searchTermSchema} from '../values/strings';
import {matchListSchema, MAX_MATCHES} from './schemas';

export const matchingRoutes = defineRoutes({
  listMatches: {
    method: 'GET',
    path: '/office/orders/:orderId/matches',
    summary: `List the ${MAX_MATCHES} approved suppliers that best fit an order, with the reasons`,
    permission: 'office.operate',
    params: orderParamsSchema,
    query: z.object({search: searchTermSchema.describe('Part of a name, city or certificate')}),
    response: matchListSchema,
  },
});
