import {randomUUID} from 'node:crypto';
import {API_PREFIX} from '@seamlane/contract';
import {routeCatalog} from '@seamlane/contract/catalog';
import {chatRoutes, sendMessageEvent} from '@seamlane/contract/chat';
import {mapValues, partition} from 'es-toolkit';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  buildRouteInput,
  createRouteRecords,
  listAuthorizedCallers,
} from '../../support/routeInputs';
import {setUpTestServer} from '../../support/serverFixture';
import {connectSocket} from '../../support/socketClient';
import {buildAcceptance, createWarehouseUrl, requestCheck, requestHold} from '../../support/stock';
import {buildWorkbook} from '../../support/stockSheets';
import {createImage} from '../../support/uploads';
import {
  applyMutation,
  BAD_VALUES,
  buildNestedJson,
  describeMutation,
  listMutations,
  SEED,
} from './badValues';

const INVALID_SAMPLE_SIZE = 15;

const MALFORMED_BODIES = [
  ['application/json', '{"text":'],
  ['application/json', buildNestedJson(100_000)],
  ['application/json', `{"__proto__":{"text":${buildNestedJson(100_000)}}}`],
  ['application/json', JSON.stringify({text: 'x'.repeat(1_100_000)})],
  ['application/json; charset=unknown', '{}'],
  ['application/x-www-form-urlencoded', `answer=%&answer=%00&${'a[b]=1&'.repeat(2_000)}`],
  ['multipart/form-data', 'no boundary'],
  [
    'multipart/form-data; boundary=x',
    '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nunterminated',
  ],
];

const server = setUpTestServer();

function convertToText(value) {
  return typeof value === 'string' ? value.toWellFormed() : (JSON.stringify(value) ?? '');
}

function encodeFields(fields) {
  return new URLSearchParams(mapValues(fields, convertToText));
}

async function fetchStatus(url, options) {
  const response = await fetch(url, options);
  await response.arrayBuffer();
  return response.status;
}

function encodeBody({file, body}) {
  if (!file) {
    return {headers: {'content-type': 'application/json'}, body: JSON.stringify(body)};
  }
  const form = new FormData();
  form.append('file', file);
  return {body: form};
}

/** Sends an input that the typed client would refuse to encode, and returns the status. */
function sendRequest(route, {token, input}, {headers, body} = encodeBody(input)) {
  const path = route.path.replace(/:(\w+)/g, (_match, name) =>
    encodeURIComponent(convertToText(input.params[name])),
  );
  return fetchStatus(`${server.url}${API_PREFIX}${path}?${encodeFields(input.query)}`, {
    method: route.method,
    headers: {...headers, authorization: `Bearer ${token}`},
    body,
  });
}

async function prepareValidRequest(name, route) {
  const records = await createRouteRecords(server);
  const input = await buildRouteInput(records, name, route);
  const callerNames = listAuthorizedCallers(name, route);
  const {token} = await records.getCaller(callerNames[0]);
  return {token, input};
}

function isAcceptedBySchemas(route, {params, query, body}) {
  const parts = {
    params: mapValues(params, convertToText),
    query: mapValues(query, convertToText),
    body,
  };
  return Object.entries(parts).every(
    ([part, value]) => route[part]?.safeParse(value).success ?? true,
  );
}

/** Selects every mutation that gets past validation, and a seeded sample of the others. */
function selectMutations(route, input) {
  const [accepted, refused] = partition(listMutations(route, input), mutation =>
    isAcceptedBySchemas(route, applyMutation(input, mutation)),
  );
  const sample = fc.sample(fc.constantFrom(...refused), {
    seed: SEED,
    numRuns: INVALID_SAMPLE_SIZE,
    unbiased: true,
  });
  return [...sample, ...accepted];
}

async function buildCorruptFiles() {
  const contents = [
    await createImage().jpeg().toBuffer(),
    await createImage().png().toBuffer(),
    await buildWorkbook({Stock: [['Style', 'Qty']]}),
    Buffer.from('%PDF-1.7\n1 0 obj\n<< /Type /Catalog /Pages 1 0 R >>'),
    ...fc.sample(fc.uint8Array({minLength: 500}), {seed: SEED, numRuns: 1}),
  ];
  return contents.flatMap(content =>
    [4, 40, -10].map(end => new File([content.subarray(0, end)], 'corrupt')),
  );
}

test.each(routeCatalog.filter(({route}) => route.params || route.query || route.body))(
  '$name answers bad values without a server error',
  async ({name, route}) => {
    let request = await prepareValidRequest(name, route);

    for (const mutation of selectMutations(route, request.input)) {
      const input = applyMutation(request.input, mutation);
      const status = await sendRequest(route, {...request, input});

      expect.soft(status, describeMutation(mutation)).toBeLessThan(500);
      // After a write, the same records would answer 409 before the next value is used.
      if (status < 300 && route.method !== 'GET') {
        request = await prepareValidRequest(name, route);
      }
    }
  },
);

test.each(routeCatalog.filter(({route}) => route.body || route.upload))(
  '$name answers malformed bodies without a server error',
  async ({name, route}) => {
    const request = await prepareValidRequest(name, route);

    for (const [mediaType, body] of MALFORMED_BODIES) {
      const status = await sendRequest(route, request, {
        headers: {'content-type': mediaType},
        body,
      });

      expect.soft(status, `${mediaType}: ${body.slice(0, 40)}`).toBeLessThan(500);
    }
  },
);

test.each(routeCatalog.filter(({route}) => route.upload))(
  '$name answers corrupt files without a server error',
  async ({name, route}) => {
    const {token, input} = await prepareValidRequest(name, route);

    for (const [index, file] of (await buildCorruptFiles()).entries()) {
      const status = await sendRequest(route, {token, input: {...input, file}});

      expect.soft(status, `file ${index}`).toBeLessThan(500);
    }
  },
);

async function createWarehouseLink(kind) {
  const {staff, owner, getStockItem} = await createRouteRecords(server);
  const item = await getStockItem();
  const request =
    kind === 'check' ? requestCheck(staff, item) : requestHold(staff, owner, item, 10);
  return createWarehouseUrl(owner, await request);
}

test.each([
  ['check', {answer: 'changed', 'counts.0.qty': 80}],
  ['hold', buildAcceptance()],
])('the warehouse form of a %s answers bad values without a server error', async (kind, fields) => {
  let url = await createWarehouseLink(kind);

  for (const name of Object.keys(fields)) {
    for (const value of BAD_VALUES) {
      const body = encodeFields({...fields, [name]: value});
      const status = await fetchStatus(url, {method: 'POST', body});

      expect.soft(status, describeMutation({path: [name], value})).toBeLessThan(500);
      if (status === 200) {
        url = await createWarehouseLink(kind);
      }
    }
  }
});

test('the warehouse form refuses malformed bodies', async () => {
  const url = await createWarehouseLink('check');

  for (const [mediaType, body] of MALFORMED_BODIES) {
    const status = await fetchStatus(url, {
      method: 'POST',
      headers: {'content-type': mediaType},
      body,
    });

    expect.soft(status, mediaType).toBeOneOf([400, 413, 415, 422]);
  }
});

test.each(['%00', '%E0%A4%A', '%ED%A0%80/photo'])(
  'a warehouse link that ends in %s is refused',
  async suffix => {
    const url = await createWarehouseLink('check');

    expect(await fetchStatus(url + suffix)).toBeOneOf([400, 410]);
  },
);

async function connectSender() {
  const {token, input} = await prepareValidRequest('sendMessage', chatRoutes.sendMessage);
  const {socket} = await connectSocket(server, {token});
  return {socket, payload: {...input.params, ...input.body}};
}

test('the message event acknowledges bad values without a server error', async () => {
  const {socket, payload} = await connectSender();

  for (const mutation of listMutations({body: sendMessageEvent.payload}, {body: payload})) {
    const {body} = applyMutation({body: {...payload, clientId: randomUUID()}}, mutation);
    const {error} = await socket.emitWithAck(sendMessageEvent.name, body);

    expect.soft(error?.code, describeMutation(mutation)).not.toBe('internal_error');
  }
});

test.each([
  ['an unknown event', '2["unknown.event",{}]'],
  ['an event named error', '2["error",{}]'],
  ['an event without a payload', '21["message.send"]'],
  ['an event with a second argument', '2["message.send",{},7]'],
  ['a deeply nested payload', `2["message.send",{"body":${buildNestedJson(40_000)}}]`],
])('a socket still works after %s', async (_title, packet) => {
  const {socket, payload} = await connectSender();

  socket.io.engine.write(packet);

  expect(await socket.emitWithAck(sendMessageEvent.name, payload)).toMatchObject({ok: true});
});

test.each([
  ['a malformed packet', '2["message.send",'],
  ['an oversized packet', `2["message.send","${'x'.repeat(200_000)}"]`],
])('%s closes its socket', async (_title, packet) => {
  const {socket} = await connectSender();

  socket.io.engine.write(packet);

  await expect.poll(() => socket.connected).toBe(false);
});
