import {fileRoutes} from '@seamlane/contract/files';
import {orderRoutes} from '@seamlane/contract/orders';
import {techPackRoutes} from '@seamlane/contract/tech-packs';
import {addMinutes} from 'date-fns';
import {drawBrandFiles, drawPlacementMockUp} from './branding';
import {
  buildCapPack,
  buildHoodiePack,
  buildPoloPack,
  buildShirtPack,
  buildSweaterPack,
  buildTeePack,
  reviseHoodiePack,
} from './techPackContents';

const PACKS = {
  shippedCap: {buildContent: buildCapPack, isAcknowledged: true},
  activeSweater: {buildContent: buildSweaterPack, isAcknowledged: true},
  activeHoodie: {buildContent: buildHoodiePack, isAcknowledged: true},
  lateShirt: {buildContent: buildShirtPack, isAcknowledged: true},
  askedPolo: {buildContent: buildPoloPack, isAcknowledged: false},
  offeredTee: {buildContent: buildTeePack, isAcknowledged: false},
};

async function uploadBrandFiles(staff) {
  const files = {
    ...(await drawBrandFiles()),
    hoodieMockUp: await drawPlacementMockUp('hoodie', '#2F5D4A'),
  };
  const fileIds = {};
  for (const [key, file] of Object.entries(files)) {
    const {id} = await staff.call(fileRoutes.uploadOfficeFile, {query: {kind: 'document'}, file});
    fileIds[key] = id;
  }
  return fileIds;
}

async function publishContent(staff, orderId, {note, ...draft}) {
  const params = {orderId};
  const {revision} = await staff.call(techPackRoutes.saveTechPackDraft, {params, body: draft});
  await staff.call(techPackRoutes.publishTechPack, {params, body: {revision, note}});
}

export async function loadTechPackSampleData(server, {staff, orders}) {
  const fileIds = await uploadBrandFiles(staff);
  for (const [key, {buildContent, isAcknowledged}] of Object.entries(PACKS)) {
    const {orderId, threadId, owner} = orders[key];
    const {createdAt} = await staff.call(orderRoutes.getOfficeOrder, {params: {orderId}});
    server.clock.setTime(addMinutes(createdAt, 45));
    await publishContent(staff, orderId, {revision: 0, content: buildContent(fileIds), note: ''});
    if (isAcknowledged) {
      server.clock.advance({minutes: 10});
      await owner.call(techPackRoutes.acknowledgeTechPack, {
        params: {threadId},
        body: {version: 1},
      });
    }
  }
}

/** Publishes a change that the supplier has yet to acknowledge. It runs late, to keep the chat in time order. */
export async function reviseSampleTechPack(_server, {staff, orders}) {
  const {orderId} = orders.activeHoodie;
  const {revision, content} = await staff.call(techPackRoutes.getTechPackDraft, {
    params: {orderId},
  });
  await publishContent(staff, orderId, {
    revision,
    content: reviseHoodiePack(content),
    note: 'The sample shrank 3% across the chest. Please update the pattern before cutting more.',
  });
}
