import {stockRequestRoutes} from '@seamlane/contract/stock-requests';
import {teamRoutes} from '@seamlane/contract/team';
import {range} from 'es-toolkit';
import {beforeEach, describe, expect, test, vi} from 'vitest';
import {createMember, createOwner, createStaff} from '../../../dev/support/accounts';
import {createLogger} from '../../../server/src/platform/logger';
import {hashToken} from '../../../server/src/platform/tokens';
import {setUpTestServer} from '../../support/serverFixture';
import {
  buildAcceptance,
  createActiveHold,
  createStockItem,
  createWarehouseUrl,
  getStockItem,
  listHistory,
  requestCheck,
  requestHold,
  sendAnswer,
} from '../../support/stock';
import {uploadPhoto} from '../../support/uploads';

const logLines = [];
const server = setUpTestServer({
  logger: createLogger('debug', {destination: {write: line => logLines.push(line)}}),
});
let owner;
let staff;
let item;
let check;
let url;

beforeEach(async () => {
  [owner, staff] = await Promise.all([createOwner(server), createStaff(server)]);
  item = await createStockItem(owner, {priceTiers: [{minQty: 1, unitPrice: '47.31'}]});
  check = await requestCheck(staff, item);
  url = await createWarehouseUrl(owner, check);
});

const getToken = pageUrl => pageUrl.split('/').at(-1);
const buildChangedForm = qty => ({answer: 'changed', 'counts.0.qty': qty});

async function fetchPage(pageUrl, options = {}) {
  const response = await fetch(pageUrl, options);
  return {status: response.status, headers: response.headers, html: await response.text()};
}

function postForm(pageUrl, fields) {
  return fetchPage(pageUrl, {method: 'POST', body: new URLSearchParams(fields)});
}

async function createItemUrl(itemOverrides) {
  return createWarehouseUrl(
    owner,
    await requestCheck(staff, await createStockItem(owner, itemOverrides)),
  );
}

describe('a link', () => {
  test('holds 32 bytes, of which only the hash is stored', async () => {
    const row = await server.context.database.queryRow(
      'SELECT link_token_hash, stock_requests::text AS content FROM stock_requests WHERE id = $1',
      [check.id],
    );

    expect(Buffer.from(getToken(url), 'base64url')).toHaveLength(32);
    expect(row).toEqual({
      linkTokenHash: hashToken(getToken(url)),
      content: expect.not.stringContaining(getToken(url)),
    });
  });

  test('is still answerable after two previews', async () => {
    await fetchPage(url);
    await fetchPage(url, {method: 'HEAD'});

    const {html} = await postForm(url, {answer: 'same'});

    expect(html).toContain('Thank you');
  });

  test('takes one answer', async () => {
    await postForm(url, buildChangedForm('１２０'));

    const {html} = await postForm(url, {answer: 'out'});

    expect(html).toContain('Already answered');
    expect((await listHistory(owner, item))[0]).toMatchObject({
      actorKind: 'warehouse',
      onHandAfter: 120,
    });
  });

  test('records one answer when the app and the web answer at once', async () => {
    const responses = await Promise.all(
      range(4).flatMap(() => [
        postForm(url, buildChangedForm('7')),
        sendAnswer(owner, check, {answer: 'out'}),
      ]),
    );

    const history = await listHistory(owner, item);
    expect(responses.map(response => response.status).sort()).toEqual([200, ...Array(7).fill(409)]);
    expect(history.filter(entry => entry.reason === 'check')).toHaveLength(1);
  });

  test.each([
    {hours: 71, expectedText: 'Thank you'},
    {hours: 72, expectedText: 'Link expired'},
  ])('answers $expectedText after $hours hours', async ({hours, expectedText}) => {
    server.clock.advance({hours});

    const {html} = await postForm(url, {answer: 'same'});

    expect(html).toContain(expectedText);
  });

  test('leaves its request open when it expires', async () => {
    server.clock.advance({hours: 73});

    const {status} = await sendAnswer(owner, check, {answer: 'same'});

    expect(status).toBe(200);
  });

  test('is revoked by sharing again', async () => {
    await createWarehouseUrl(owner, check);

    expect((await fetchPage(url)).html).toContain('Link expired');
  });

  test('is revoked by removing the member who shared it', async () => {
    const member = await createMember(server, owner);
    const memberUrl = await createWarehouseUrl(member, check);

    await owner.call(teamRoutes.removeMember, {params: {memberId: member.memberId}});

    expect((await postForm(memberUrl, {answer: 'out'})).html).toContain('Link expired');
  });

  test('expires when head office withdraws the request', async () => {
    await staff.call(stockRequestRoutes.releaseStockRequest, {params: {requestId: check.id}});

    expect((await fetchPage(url)).html).toContain('Link expired');
  });

  test('cannot be created by another business', async () => {
    const rival = await createOwner(server);

    const {status} = await rival.send(stockRequestRoutes.createWarehouseLink, {
      params: {requestId: check.id},
    });

    expect(status).toBe(404);
  });

  test('stays out of the log of a failed request', async () => {
    const photoUrl = await createItemUrl({photoFileIds: [(await uploadPhoto(owner)).id]});
    vi.spyOn(server.context.storage, 'read').mockRejectedValueOnce(new Error('Storage is down'));

    await fetchPage(`${photoUrl}/photo`);

    expect(logLines.join()).toContain('Storage is down');
    expect(logLines.join()).not.toContain(getToken(photoUrl));
  });
});

describe('the page', () => {
  test('sends no referrer and permits no script', async () => {
    const {headers} = await fetchPage(url);

    expect(Object.fromEntries(headers)).toMatchObject({
      'referrer-policy': 'no-referrer',
      'cache-control': 'no-store',
      'content-security-policy': expect.stringMatching(/^default-src 'none';style-src 'sha256-/),
    });
  });

  test.each([
    ['', 'zh-CN,zh;q=0.9,en;q=0.8', '数量不变'],
    ['', 'zh-TW', '数量不变'],
    ['', 'tr', 'Same'],
    ['?lang=en', 'zh-CN', 'Same'],
  ])('with query "%s" and Accept-Language %s shows %s', async (query, languages, expectedText) => {
    const {html} = await fetchPage(url + query, {headers: {'Accept-Language': languages}});

    expect(html).toContain(expectedText);
  });

  test('stays under 30 KB for a request of 100 colours', async () => {
    const variants = range(100).map(index => ({
      colour: `深灰色麻花混纺加厚款 ${index}`,
      size: '175/96A',
      qty: 100_000,
    }));

    const {html} = await fetchPage(await createItemUrl({variants}));

    expect(Buffer.byteLength(html)).toBeLessThan(30_000);
  });

  test("escapes the item's name", async () => {
    const {html} = await fetchPage(await createItemUrl({name: '<i>Tee</i>'}));

    expect(html).toContain('&lt;i&gt;Tee');
  });

  test("serves the item's photo", async () => {
    const photoUrl = await createItemUrl({photoFileIds: [(await uploadPhoto(owner)).id]});

    const {headers} = await fetchPage(`${photoUrl}/photo`);

    expect(headers.get('content-type')).toBe('image/webp');
  });

  test('shows a mistyped number with its error', async () => {
    const {html} = await postForm(url, buildChangedForm('12o'));

    expect(html).toContain('value="12o"');
    expect(html).toContain('Enter a whole number');
  });

  test.each([
    ['a mistyped number', buildChangedForm('12o')],
    ['a blank number', buildChangedForm('')],
    ['a huge number', buildChangedForm('9'.repeat(30))],
    ['a NUL byte', buildChangedForm('\0')],
    ['Same with an edited number', {answer: 'same', 'counts.0.qty': '120'}],
    ['a repeated field', 'answer=out&answer=same'],
    ["a hold's answer", {answer: 'decline'}],
    ['an empty form', {}],
    ['an oversized form', {answer: 'x'.repeat(100_000)}],
  ])('refuses %s without spending the link', async (_description, fields) => {
    const {status} = await postForm(url, fields);

    expect([413, 422]).toContain(status);
    expect((await postForm(url, {answer: 'same'})).html).toContain('Thank you');
  });

  test.each(['', 'unknown', '%00', '%E0%A4%A', 'a/b/c'])(
    'answers its own 4xx page for the token "%s"',
    async token => {
      const {status, html} = await fetchPage(`${server.url}/confirm/${token}`);

      expect([400, 410]).toContain(status);
      expect(html).toContain('SEAMLANE');
    },
  );
});

describe("a hold's page", () => {
  let hold;
  let holdUrl;

  beforeEach(async () => {
    hold = await requestHold(staff, owner, item, 80, 'For Northwind Outfitters');
    holdUrl = await createWarehouseUrl(owner, hold);
  });

  test('shows no price, order or note', async () => {
    const {html} = await fetchPage(holdUrl);

    expect(html).not.toMatch(new RegExp(`47\\.31|Northwind|${hold.order.reference}`));
  });

  test('accepts with a date', async () => {
    await postForm(holdUrl, buildAcceptance());

    expect(await getStockItem(owner, item)).toMatchObject({held: 80});
  });

  test('refuses a past date', async () => {
    const {html} = await postForm(holdUrl, buildAcceptance(-1));

    expect(html).toContain('Choose today or a later date.');
  });

  test('names what is available when the stock is held elsewhere', async () => {
    await createActiveHold(staff, owner, item, 80);

    const {html} = await postForm(holdUrl, buildAcceptance());

    expect(html).toContain('has only 20 available');
  });
});
