import {applicationRoutes} from '@seamlane/contract/applications';
import type {Area} from '../platform/area';
import {defineEndpoint} from '../platform/http/endpoint';
import {getAgreement, publishAgreement} from './agreementService';
import {getOfficeApplication, listApplications, reviewApplication} from './reviewService';
import {getApplicationForm, submitApplication} from './service';

export const applicationArea: Area = {
  endpoints: [
    defineEndpoint(applicationRoutes.getApplicationForm, (context, {actor}) =>
      getApplicationForm(context, actor),
    ),
    defineEndpoint(applicationRoutes.submitApplication, (context, {actor, body}) =>
      submitApplication(context, actor, body),
    ),
    defineEndpoint(applicationRoutes.listApplications, (context, {query}) =>
      listApplications(context, query),
    ),
    defineEndpoint(applicationRoutes.getOfficeApplication, (context, {params}) =>
      getOfficeApplication(context, params.businessId),
    ),
    defineEndpoint(applicationRoutes.approveApplication, (context, {actor, params}) =>
      reviewApplication(context, actor, params.businessId, {decision: 'approved'}),
    ),
    defineEndpoint(applicationRoutes.rejectApplication, (context, {actor, params, body}) =>
      reviewApplication(context, actor, params.businessId, {decision: 'rejected', ...body}),
    ),
    defineEndpoint(applicationRoutes.getAgreement, (context, {query}) =>
      getAgreement(context, query.version),
    ),
    defineEndpoint(applicationRoutes.publishAgreement, (context, {actor, body}) =>
      publishAgreement(context, actor, body),
    ),
  ],
};
