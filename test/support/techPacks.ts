import {EMPTY_TECH_PACK, techPackRoutes} from '@seamlane/contract/tech-packs';

/** Returns Chest (50, `chestMediumCm`, 56) and Body length (70, 72, 74) in S, M and L, all ±1 cm. */
export function buildMeasurements(chestMediumCm = 52) {
  const valuesByPoint = {Chest: [50, chestMediumCm, 56], 'Body length': [70, 72, 74]};
  return Object.entries(valuesByPoint).flatMap(([point, values]) =>
    ['S', 'M', 'L'].map((size, index) => ({point, size, valueCm: values[index], tolCm: 1})),
  );
}

export function buildTechPackContent(overrides = {}) {
  return {...EMPTY_TECH_PACK, fit: 'Regular fit', measurements: buildMeasurements(), ...overrides};
}

export async function saveTechPackDraft(staff, orderId, contentOverrides = {}) {
  const params = {orderId};
  const {revision} = await staff.call(techPackRoutes.getTechPackDraft, {params});
  return staff.call(techPackRoutes.saveTechPackDraft, {
    params,
    body: {revision, content: buildTechPackContent(contentOverrides)},
  });
}

export async function publishTechPack(staff, orderId, contentOverrides = {}) {
  const {revision} = await saveTechPackDraft(staff, orderId, contentOverrides);
  return staff.call(techPackRoutes.publishTechPack, {params: {orderId}, body: {revision}});
}
