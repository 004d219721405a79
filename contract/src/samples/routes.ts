import {defineRoutes} from '../api/route';
import {timelineSchema} from '../steps/schemas';
import {threadParamsSchema} from '../threads/rules';
import {idSchema} from '../values/strings';
import {sampleDecisionSchema, sampleInputSchema} from './schemas';

export const sampleRoutes = defineRoutes({
  submitSample: {
    method: 'POST',
    path: '/threads/:threadId/samples',
    summary: 'Mark Sample done, with photos, a courier number and measured values',
    permission: 'steps.update',
    params: threadParamsSchema,
    body: sampleInputSchema,
    response: timelineSchema,
  },
  decideSample: {
    method: 'POST',
    path: '/office/threads/:threadId/samples/:roundId/decision',
    summary: 'Approve a sample, or ask for changes and open the next round',
    permission: 'office.operate',
    params: threadParamsSchema.extend({roundId: idSchema}),
    body: sampleDecisionSchema,
    response: timelineSchema,
  },
});
