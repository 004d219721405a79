import {addCalendarDays} from '@seamlane/contract';
import {fileRoutes} from '@seamlane/contract/files';
import {sampleRoutes} from '@seamlane/contract/samples';
import {stepRoutes} from '@seamlane/contract/steps';
import {techPackRoutes} from '@seamlane/contract/tech-packs';
import {subHours} from 'date-fns';
import {drawGarment} from './drawings';

async function uploadDrawings(owner, drawings) {
  const photoIds = [];
  for (const [kind, colour] of drawings) {
    const file = new File([await drawGarment(kind, colour)], `${kind}.png`);
    const {id} = await owner.call(fileRoutes.uploadFile, {query: {kind: 'photo'}, file});
    photoIds.push(id);
  }
  return photoIds;
}

/** Measures the first points of size M, each off its target by the matching `deviationsCm` entry. */
async function measureSample({owner, threadId}, deviationsCm) {
  const {techPack} = await owner.call(techPackRoutes.getTechPack, {params: {threadId}});
  return (techPack?.content.measurements ?? [])
    .filter(({size}) => size === 'M')
    .slice(0, deviationsCm.length)
    .map(({point, size, valueCm}, index) => ({
      point,
      size,
      measuredCm: valueCm + deviationsCm[index],
    }));
}

async function submitSample(order, {drawings = [], deviationsCm = [], ...fields}) {
  const photoIds = await uploadDrawings(order.owner, drawings);
  const measurements = await measureSample(order, deviationsCm);
  await order.owner.call(sampleRoutes.submitSample, {
    params: {threadId: order.threadId},
    body: {...fields, photoIds, measurements},
  });
}

async function decideSample({staff, threadId}, body) {
  const {sampleRounds} = await staff.call(stepRoutes.getOfficeTimeline, {params: {threadId}});
  const params = {threadId, roundId: sampleRounds.at(-1).id};
  await staff.call(sampleRoutes.decideSample, {params, body});
}

function completeStep({owner, threadId}, stepKind) {
  return owner.call(stepRoutes.completeStep, {params: {threadId, stepKind}});
}

async function addProductionPhotos({owner, threadId}, drawings) {
  await owner.call(stepRoutes.addStepPhotos, {
    params: {threadId, stepKind: 'bulk_production'},
    body: {photoIds: await uploadDrawings(owner, drawings)},
  });
}

async function delaySample({owner, threadId}, {dayCount, reason}) {
  const {steps} = await owner.call(stepRoutes.getTimeline, {params: {threadId}});
  await owner.call(stepRoutes.delayStep, {
    params: {threadId, stepKind: 'sample'},
    body: {newDate: addCalendarDays(steps[0].expectedDate, dayCount), reason},
  });
}

async function shipOrder({owner, threadId}, shipment) {
  const {quantity} = await owner.call(stepRoutes.getTimeline, {params: {threadId}});
  await owner.call(stepRoutes.shipOrder, {params: {threadId}, body: {...shipment, quantity}});
}

/** Each order's actions as `[ageDays, action, argument]`. */
const HISTORIES = {
  closedSocks: [
    [66, submitSample, {courierNumber: 'SF1398820417'}],
    [62, decideSample, {status: 'approved'}],
    [36, completeStep, 'bulk_production'],
    [31, completeStep, 'qc'],
    [27, shipOrder, {carrier: 'Bluewater Freight', trackingNumber: 'BWF-77310452'}],
  ],
  shippedCap: [
    [36, submitSample, {courierNumber: 'SF1400316692'}],
    [32, decideSample, {status: 'approved', comment: 'The embroidery is clean. Go ahead.'}],
    [8, completeStep, 'bulk_production'],
    [4, completeStep, 'qc'],
    [1, shipOrder, {carrier: 'Kestrel Air Cargo', trackingNumber: '618-40927731'}],
  ],
  activeSweater: [
    [
      19,
      submitSample,
      {courierNumber: 'SF1401755208', note: '已洗水定型后量尺寸。', deviationsCm: [0.5, 0, -0.5]},
    ],
    [14, decideSample, {status: 'approved'}],
    [3, addProductionPhotos, [['sweater', '#B98B5A']]],
  ],
  activeHoodie: [
    [
      13,
      submitSample,
      {
        drawings: [['hoodie', '#4A6B4F']],
        courierNumber: 'SF1402268853',
        note: 'Cut from stock fleece, so the shade is not final.',
        deviationsCm: [2.5, 0.5, 0, -0.5],
      },
    ],
    [
      10,
      decideSample,
      {
        status: 'changes_requested',
        comment: 'The chest is 2.5 cm over. Correct the pattern and use the bulk shade.',
      },
    ],
    [
      6,
      submitSample,
      {
        drawings: [
          ['hoodie', '#2F5D4A'],
          ['label', '#2F5D4A'],
        ],
        courierNumber: 'SF1402901176',
        deviationsCm: [0.5, 0, 0, -0.5],
      },
    ],
    [3, decideSample, {status: 'approved', comment: 'Fit and shade are right. Start bulk.'}],
    [1, addProductionPhotos, [['fabric', '#2F5D4A']]],
  ],
  lateShirt: [
    [3, delaySample, {dayCount: 6, reason: 'The mill is dyeing the sample yardage again.'}],
  ],
  acceptedLabels: [
    [
      0.2,
      submitSample,
      {drawings: [['label', '#1F2937']], courierNumber: 'SF1403110984', note: '已寄出 20 枚样标。'},
    ],
  ],
};

export async function loadStepSampleData(server, {staff, orders}) {
  for (const [key, history] of Object.entries(HISTORIES)) {
    for (const [ageDays, runAction, argument] of history) {
      server.clock.setTime(subHours(Date.now(), ageDays * 24));
      await runAction({...orders[key], staff}, argument);
    }
  }
}
