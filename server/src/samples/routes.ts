import {sampleRoutes} from '@seamlane/contract/samples';
import type {Area} from '../platform/area';
import {defineEndpoint} from '../platform/http/endpoint';
import {decideSample, submitSample} from './service';

export const sampleArea: Area = {
  endpoints: [
    defineEndpoint(sampleRoutes.submitSample, (context, {actor, params, body}) =>
      submitSample(context, actor, params.threadId, body),
    ),
    defineEndpoint(sampleRoutes.decideSample, (context, {actor, params, body}) =>
      decideSample(context, actor, params, body),
    ),
  ],
};
