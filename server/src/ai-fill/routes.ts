import {aiFillRoutes} from '@seamlane/contract/ai-fill';
import type {Area} from '../platform/area';
import {defineEndpoint} from '../platform/http/endpoint';
import {defineScheduledJob} from '../platform/jobs/jobs';
import {failOverdueFiles} from './queries';
import {readingJobHandler} from './readingJob';
import {discardDraft, getDraft, startDraft} from './service';

export const aiFillArea: Area = {
  endpoints: [
    defineEndpoint(aiFillRoutes.startAiDraft, (context, {actor, body}) =>
      startDraft(context, actor, body.fileIds),
    ),
    defineEndpoint(aiFillRoutes.getAiDraft, async (context, {actor}) => ({
      draft: await getDraft(context, actor.businessId),
    })),
    defineEndpoint(aiFillRoutes.discardAiDraft, (context, {actor}) => discardDraft(context, actor)),
  ],
  jobHandlers: [
    readingJobHandler,
    defineScheduledJob('fail_overdue_ai_drafts', '* * * * *', ({database, clock}) =>
      failOverdueFiles(database, clock.now()),
    ),
  ],
};
