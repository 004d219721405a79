import * as z from 'zod';
import {createPageSchema} from '../api/pagination';
import {defineRoutes} from '../api/route';
import {sessionSchema} from '../sessions/schemas';
import {idSchema} from '../values/strings';
import {
  agreementRevisionSchema,
  agreementSchema,
  agreementVersionSchema,
  applicationFormSchema,
  applicationInputSchema,
  applicationListQuerySchema,
  applicationSummarySchema,
  officeApplicationSchema,
  rejectionSchema,
} from './schemas';

const businessParamsSchema = z.object({businessId: idSchema});

export const applicationRoutes = defineRoutes({
  getApplicationForm: {
    method: 'GET',
    path: '/application',
    summary: 'Read the current agreement and the answers last submitted',
    permission: 'application.edit',
    response: applicationFormSchema,
  },
  submitApplication: {
    method: 'POST',
    path: '/application',
    summary: 'Sign the agreement and submit the business for review',
    permission: 'application.edit',
    body: applicationInputSchema,
    response: sessionSchema,
  },
  listApplications: {
    method: 'GET',
    path: '/office/applications',
    summary: 'List pending applications oldest first, or decided ones newest first',
    permission: 'office.operate',
    query: applicationListQuerySchema,
    response: createPageSchema(applicationSummarySchema),
  },
  getOfficeApplication: {
    method: 'GET',
    path: '/office/applications/:businessId',
    summary: 'Read an application with its signatures and decisions',
    permission: 'office.operate',
    params: businessParamsSchema,
    response: officeApplicationSchema,
  },
  approveApplication: {
    method: 'POST',
    path: '/office/applications/:businessId/approval',
    summary: 'Approve a pending application',
    permission: 'office.operate',
    params: businessParamsSchema,
  },
  rejectApplication: {
    method: 'POST',
    path: '/office/applications/:businessId/rejection',
    summary: 'Reject a pending application',
    permission: 'office.operate',
    params: businessParamsSchema,
    body: rejectionSchema,
  },
  getAgreement: {
    method: 'GET',
    path: '/office/agreement',
    summary: 'Read a version of the agreement, by default the current one',
    permission: 'office.operate',
    query: z.object({version: agreementVersionSchema.optional()}),
    response: agreementSchema,
  },
  publishAgreement: {
    method: 'POST',
    path: '/office/agreement',
    summary: 'Publish the next version of the agreement',
    permission: 'office.administer',
    creates: true,
    body: agreementRevisionSchema,
    response: agreementSchema,
  },
});
