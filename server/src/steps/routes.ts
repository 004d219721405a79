import {stepRoutes} from '@seamlane/contract/steps';
import type {Area} from '../platform/area';
import {defineEndpoint} from '../platform/http/endpoint';
import {defineScheduledJob} from '../platform/jobs/jobs';
import {remindDueSteps} from './reminderJob';
import * as service from './service';

export const stepArea: Area = {
  endpoints: [
    ...[stepRoutes.getTimeline, stepRoutes.getOfficeTimeline].map(route =>
      defineEndpoint(route, (context, {actor, params}) =>
        service.getTimeline(context, actor, params.threadId),
      ),
    ),
    defineEndpoint(stepRoutes.completeStep, (context, {actor, params}) =>
      service.completeStep(context, actor, params),
    ),
    defineEndpoint(stepRoutes.shipOrder, (context, {actor, params, body}) =>
      service.shipOrder(context, actor, params.threadId, body),
    ),
    ...[stepRoutes.undoStep, stepRoutes.undoOfficeStep].map(route =>
      defineEndpoint(route, (context, {actor, params, body}) =>
        service.undoStep(context, actor, params, body.reason),
      ),
    ),
    defineEndpoint(stepRoutes.delayStep, (context, {actor, params, body}) =>
      service.delayStep(context, actor, params, body),
    ),
    defineEndpoint(stepRoutes.addStepPhotos, (context, {actor, params, body}) =>
      service.addStepPhotos(context, actor, params, body.photoIds),
    ),
    defineEndpoint(stepRoutes.replanSteps, (context, {actor, params, body}) =>
      service.replanSteps(context, actor, params.threadId, body),
    ),
  ],
  jobHandlers: [defineScheduledJob('remind_due_steps', '*/15 * * * *', remindDueSteps)],
};
