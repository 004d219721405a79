import {formatCalendarDate, getCalendarDate} from '@seamlane/contract';
import {techPackRoutes} from '@seamlane/contract/tech-packs';
import {range} from 'es-toolkit';
import {beforeAll, beforeEach, expect, test, vi} from 'vitest';
import {createOwner, createStaff} from '../../../dev/support/accounts';
import {renderPdf} from '../../../server/src/tech-packs/pdf/renderPdf';
import {WARM_UP_JOB} from '../../../server/src/tech-packs/pdf/warmUpJob';
import {createAcceptedThread} from '../../support/orders';
import {readPdfPages} from '../../support/readPdf';
import {setUpTestServer} from '../../support/serverFixture';
import {buildMeasurements, publishTechPack} from '../../support/techPacks';
import {uploadFile} from '../../support/uploads';

const server = setUpTestServer();
let staff, owner, order;

beforeAll(async () => {
  staff = await createStaff(server);
  owner = await createOwner(server);
});

beforeEach(async () => {
  order = await createAcceptedThread(staff, owner);
});

function downloadPdf(query = {}) {
  return owner.call(techPackRoutes.downloadTechPack, {params: {threadId: order.threadId}, query});
}

async function renderPageTexts(content, query = {}) {
  await publishTechPack(staff, order.orderId, content);
  const pages = await readPdfPages(await downloadPdf(query));
  return pages.map(page => page.text);
}

/** Sizes count from 101, and each value is its size plus 100.5. */
function buildLargeTable(sizeCount, pointCount) {
  const measurements = range(1, pointCount + 1).flatMap(pointNumber =>
    range(101, 101 + sizeCount).map(size => ({
      point: `Seam ${pointNumber}`,
      size: String(size),
      valueCm: size + 100.5,
      tolCm: 1,
    })),
  );
  return {measurements};
}

test('羊毛 and İşğ can be extracted from the PDF', async () => {
  const [text] = await renderPageTexts({
    materials: [{name: '羊毛 İşğ', specification: 'Łódź 羊毛 İşğ'}],
  });

  expect(text).toContain('羊毛 İşğ Łódź 羊毛 İşğ');
});

test.each([
  ['Korean', '루즈핏 어깨선'],
  ['Thai', 'ทรงหลวม'],
  ['Japanese', 'ゆったりシルエット'],
  ['traditional Chinese', '寬鬆繡花'],
  ['Vietnamese', 'Đường may vắt sổ'],
  ['Bengali', 'পশম'],
  ['Devanagari', 'बटन'],
  ['Khmer', 'កង'],
  ['symbol', '± ½ ″ → ✓ ① ℃ ⌀ ☐ ≒'],
  ['emoji', '✅❌'],
])('%s text can be extracted in both font weights', async (script, sample) => {
  const [text] = await renderPageTexts({materials: [{name: sample, specification: sample}]});

  expect(text).toContain(`${sample} ${sample}`);
});

test.each([
  ['Burmese', 'ကခ'],
  ['Arabic', 'قص'],
])('%s characters are printed as missing', async (script, sample) => {
  const [text] = await renderPageTexts({fit: `Boxy ${sample} fit`});

  expect(text).toContain('Boxy ⍰⍰ fit');
  expect(text).toContain('⍰ stands for a character that cannot be printed');
});

test('invisible characters are not printed as missing', async () => {
  const [text] = await renderPageTexts({fit: 'Boxy\u2060\u200e fit ✂\ufe0f'});

  expect(text).not.toContain('⍰');
});

test('a cell with more lines than a page continues on the next page', async () => {
  const lines = range(700, 780).map(String);

  const texts = await renderPageTexts({trims: [{name: 'Zip', specification: lines.join('\n')}]});

  expect(texts.find(text => text.includes(' 700 '))).not.toContain(' 779');
  expect(texts.join(' ').match(/\b7\d\d\b/g)).toEqual(lines);
});

test('a letter can be extracted after an earlier PDF used only its accented form', async () => {
  await renderPageTexts({fit: 'ŽŴÝ'});
  order = await createAcceptedThread(staff, owner);

  const [text] = await renderPageTexts({fit: 'ZWY'});

  expect(text).toContain('ZWY');
});

test("headings are in the reader's language", async () => {
  const [text] = await renderPageTexts({}, {language: 'zh'});

  expect(text).toContain('尺寸表（厘米）');
});

test('inches are printed as fractions', async () => {
  const [text] = await renderPageTexts({measurements: buildMeasurements(54.61)}, {unit: 'in'});

  expect(text).toContain('Chest ±3/8 19 11/16 21 1/2 22 1/16');
});

test('a new version lists its changes', async () => {
  await renderPageTexts({});

  const [text] = await renderPageTexts({measurements: buildMeasurements(54)});

  expect(text).toContain('Changes since version 1 Chest, M: 52 → 54');
});

test('every page has the order, version, date and page number', async () => {
  const texts = await renderPageTexts(buildLargeTable(14, 60));
  const {publishedAt} = await staff.call(techPackRoutes.getTechPackVersion, {
    params: {orderId: order.orderId, version: 1},
  });

  expect(texts.length).toBeGreaterThan(2);
  for (const [index, text] of texts.entries()) {
    expect(text).toContain(order.reference);
    expect(text).toContain('Version 1');
    expect(text).toContain(formatCalendarDate(getCalendarDate(publishedAt, 'Asia/Shanghai'), 'en'));
    expect(text).toContain(`Page ${index + 1} of ${texts.length}`);
  }
});

test('the header of 14 sizes repeats on every page of 60 points', async () => {
  const texts = await renderPageTexts(buildLargeTable(14, 60));

  for (const text of texts) {
    expect(text).toContain(`Point Tol. ${range(101, 115).join(' ')}`);
  }
});

test('a table of 30 sizes is split without losing a value', async () => {
  const texts = await renderPageTexts(buildLargeTable(30, 20));

  expect(texts.join(' ').match(/2\d\d\.5/g)).toHaveLength(600);
});

test('an original without a preview is printed as a named placeholder', async () => {
  const file = await uploadFile(staff, 'document', '商标.eps', '%!PS-Adobe-3.0 EPSF-3.0');

  const [text] = await renderPageTexts({artwork: [{fileId: file.id, source: 'original'}]});

  expect(text).toContain('EPS Open this file in Seamlane 商标.eps');
});

test('an unchanged pack is not rendered again', async () => {
  await publishTechPack(staff, order.orderId);

  // Each rendering has its own creation time and document id.
  expect(await downloadPdf()).toEqual(await downloadPdf());
});

test('opening a tech pack warms up the PDF renderer', async () => {
  await publishTechPack(staff, order.orderId);
  const warmUp = vi.spyOn(server.context.tasks, 'warmUp');

  await owner.call(techPackRoutes.getTechPack, {params: {threadId: order.threadId}});

  expect(warmUp).toHaveBeenCalledWith(expect.anything(), WARM_UP_JOB);
});

test('the warm-up job renders without an error', async () => {
  await expect(renderPdf(WARM_UP_JOB)).resolves.toBeUndefined();
});

test('an expired PDF is removed from storage', async () => {
  await renderPageTexts({});
  const {storageKey} = await server.context.database.queryRow(
    'SELECT storage_key FROM tech_pack_pdfs LIMIT 1',
  );
  server.clock.advance({days: 9});

  await server.runJob('delete_expired_tech_pack_pdfs');

  await expect(server.context.storage.read(storageKey)).rejects.toThrow();
});
