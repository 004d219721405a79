import {randomUUID} from 'node:crypto';
import {addCalendarDays, getCalendarDate} from '@seamlane/contract';
import {offerRoutes} from '@seamlane/contract/offers';
import {quoteRoutes} from '@seamlane/contract/quotes';
import {buildQuoteInput, sendMessage} from '../chat';
import {buildOrderFields} from '../orders';
import {completeStepsThrough, SHIPMENT} from '../steps';
import {buildTechPackContent, saveTechPackDraft} from '../techPacks';
import type {InputFactories, RouteRecords} from './records';

const LATER_DATE = addCalendarDays(getCalendarDate(Date.now()), 90);
const REASON = {reason: 'The fabric is late'};
const TEXT = {text: 'Is 170 gsm acceptable?'};
const ORDER_FIELDS = buildOrderFields({breakdown: [{size: 'M', colour: 'Navy', qty: 1200}]});

const buildMessageInput = () => ({body: {clientId: randomUUID(), body: 'The fabric is booked.'}});
const buildUploadInput = () => ({
  query: {kind: 'document'},
  file: new File(['Notes'], 'notes.txt'),
});

async function advanceThrough({owner, acceptOffer, getThreadId}: RouteRecords, lastKind: string) {
  await acceptOffer();
  await completeStepsThrough(owner, await getThreadId(), lastKind);
}

async function prepareUndo(records: RouteRecords) {
  await advanceThrough(records, 'sample');
  return {body: REASON};
}

async function shareChatPhoto({owner, getPhotoId, getThreadId}: RouteRecords) {
  const photoId = await getPhotoId();
  await sendMessage(owner, await getThreadId(), '', {fileIds: [photoId]});
  return photoId;
}

export const orderInputs: InputFactories = {
  uploadFile: buildUploadInput,
  uploadOfficeFile: buildUploadInput,

  createOrder: () => ({body: ORDER_FIELDS}),
  updateOrder: () => ({body: ORDER_FIELDS}),
  moveDueDate: () => ({body: {dueDate: LATER_DATE}}),
  repeatOrder: () => ({body: {dueDate: LATER_DATE}}),
  setStaffOwner: ({staff}) => ({body: {staffOwnerId: staff.userId}}),
  cancelOrder: () => ({body: REASON}),
  closeOrder: records => advanceThrough(records, 'shipping'),

  offerOrder: ({owner}) => ({body: {businessIds: [owner.businessId], responseHours: 24}}),
  acceptOffer: () => ({body: {}}),
  declineOffer: () => ({body: REASON}),
  askQuestion: () => ({body: TEXT}),
  async answerQuestion({owner, getThreadId}) {
    await owner.call(offerRoutes.askQuestion, {
      params: {threadId: await getThreadId()},
      body: TEXT,
    });
    return {body: TEXT};
  },
  async sendClarification({getThreadId}) {
    await getThreadId();
    return {body: TEXT};
  },
  async releaseWinner({acceptOffer}) {
    await acceptOffer();
    return {body: REASON};
  },

  async shipOrder(records) {
    await advanceThrough(records, 'qc');
    return {body: SHIPMENT};
  },
  undoStep: prepareUndo,
  undoOfficeStep: prepareUndo,
  async delayStep({acceptOffer}) {
    await acceptOffer();
    return {body: {...REASON, newDate: LATER_DATE}};
  },
  addStepPhotos: async records => ({body: {photoIds: [await shareChatPhoto(records)]}}),
  replanSteps: () => ({body: {shipping: LATER_DATE}}),
  async submitSample({getTechPackVersion}) {
    await getTechPackVersion();
    return {body: {measurements: [{point: 'Chest', size: 'M', measuredCm: 52.5}]}};
  },
  decideSample: () => ({body: {status: 'approved'}}),

  sendMessage: buildMessageInput,
  sendOfficeMessage: buildMessageInput,
  searchMessages: () => ({query: {search: 'fabric'}}),
  searchOfficeMessages: () => ({query: {search: 'fabric'}}),
  markThreadRead: () => ({body: {seq: 1}}),
  markOfficeThreadRead: () => ({body: {seq: 1}}),

  sendQuote: () => ({body: buildQuoteInput()}),
  rejectQuote: () => ({body: REASON}),
  requestPrice: () => ({body: {clientId: randomUUID(), quantity: 500}}),
  async replyToPriceRequest({staff, getThreadId}) {
    const {payload} = await staff.call(quoteRoutes.requestPrice, {
      params: {threadId: await getThreadId()},
      body: {clientId: randomUUID()},
    });
    return {
      params: {requestId: payload.requestId},
      body: {clientId: randomUUID(), unitPrice: '4.20', currency: 'USD', leadDays: 30},
    };
  },

  saveTechPackDraft: () => ({
    body: {
      revision: 0,
      content: buildTechPackContent({
        measurements: [{point: 'Chest', size: 'M', valueCm: 52, tolCm: 1}],
        materials: [{name: 'Jersey', specification: '180 gsm', colour: 'Navy', placement: 'Body'}],
      }),
    },
  }),
  async publishTechPack({staff, getOrderId}) {
    const {revision} = await saveTechPackDraft(staff, await getOrderId());
    return {body: {revision}};
  },
  acknowledgeTechPack: async records => ({body: {version: await records.getTechPackVersion()}}),
  async downloadTechPack({getTechPackVersion}) {
    await getTechPackVersion();
  },
};
