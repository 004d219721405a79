import {defineRoutes} from '../api/route';
import {threadParamsSchema} from '../threads/rules';
import {stepKindSchema} from '../vocabulary/codes';
import {
  delayInputSchema,
  plannedDatesSchema,
  shipmentSchema,
  stepPhotosInputSchema,
  timelineSchema,
  undoInputSchema,
} from './schemas';

const stepParamsSchema = threadParamsSchema.extend({stepKind: stepKindSchema});

export const stepRoutes = defineRoutes({
  getTimeline: {
    method: 'GET',
    path: '/threads/:threadId/steps',
    summary: 'Read the steps, sample rounds and projected ship date',
    permission: 'orders.read',
    params: threadParamsSchema,
    response: timelineSchema,
  },
  completeStep: {
    method: 'POST',
    path: '/threads/:threadId/steps/:stepKind/done',
    summary: 'Mark a step before Shipping done',
    permission: 'steps.update',
    params: stepParamsSchema,
    response: timelineSchema,
  },
  shipOrder: {
    method: 'POST',
    path: '/threads/:threadId/shipment',
    summary: 'Mark Shipping done',
    permission: 'steps.update',
    params: threadParamsSchema,
    body: shipmentSchema,
    response: timelineSchema,
  },
  undoStep: {
    method: 'POST',
    path: '/threads/:threadId/steps/:stepKind/undo',
    summary: 'Reopen the last done step',
    permission: 'steps.update',
    params: stepParamsSchema,
    body: undoInputSchema,
    response: timelineSchema,
  },
  delayStep: {
    method: 'POST',
    path: '/threads/:threadId/steps/:stepKind/delays',
    summary: 'Report a delay',
    permission: 'steps.update',
    params: stepParamsSchema,
    body: delayInputSchema,
    response: timelineSchema,
  },
  addStepPhotos: {
    method: 'POST',
    path: '/threads/:threadId/steps/:stepKind/photos',
    summary: 'Add uploaded photos to a step',
    permission: 'steps.update',
    params: stepParamsSchema,
    body: stepPhotosInputSchema,
    response: timelineSchema,
  },
  getOfficeTimeline: {
    method: 'GET',
    path: '/office/threads/:threadId/steps',
    summary: "Read a supplier's steps, sample rounds and projected ship date",
    permission: 'office.operate',
    params: threadParamsSchema,
    response: timelineSchema,
  },
  undoOfficeStep: {
    method: 'POST',
    path: '/office/threads/:threadId/steps/:stepKind/undo',
    summary: "Reopen a supplier's last done step",
    permission: 'office.operate',
    params: stepParamsSchema,
    body: undoInputSchema,
    response: timelineSchema,
  },
  replanSteps: {
    method: 'PUT',
    path: '/office/threads/:threadId/planned-dates',
    summary: 'Set the planned dates of the steps that are not done',
    permission: 'office.operate',
    params: threadParamsSchema,
    body: plannedDatesSchema,
    response: timelineSchema,
  },
});
