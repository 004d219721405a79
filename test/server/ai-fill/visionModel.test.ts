import {once} from 'node:events';
import {createServer} from 'node:http';
import {json} from 'node:stream/consumers';
import {afterAll, beforeEach, expect, test} from 'vitest';
import {createOwner} from '../../../dev/support/accounts';
import {readDocument} from '../../../server/src/ai-fill/reader/readDocument';
import {createLogger} from '../../../server/src/platform/logger';
import {getDraft, listProposedValues, readDocuments, startDraft} from '../../support/aiDrafts';
import {BROCHURE_LINES, createTextPdf} from '../../support/documents';
import {setUpTestServer} from '../../support/serverFixture';
import {waitUntil} from '../../support/waitUntil';

let requests;
let sendReply;

const modelServer = createServer(async (request, response) => {
  requests.push({url: request.url, headers: request.headers, body: await json(request)});
  sendReply(response);
});
await once(modelServer.listen(0, '127.0.0.1'), 'listening');
const baseUrl = `http://127.0.0.1:${modelServer.address().port}/v1`;

const server = setUpTestServer({
  logger: createLogger('silent'),
  environment: {
    VISION_MODEL_URL: baseUrl,
    VISION_MODEL_NAME: 'test-model',
    VISION_MODEL_API_KEY: 'test-key',
  },
});
const brochure = await createTextPdf([BROCHURE_LINES]);

function replyWithContent(content) {
  sendReply = response =>
    response.end(JSON.stringify({choices: [{index: 0, message: {role: 'assistant', content}}]}));
}

function replyWithFindings(findings) {
  replyWithContent(JSON.stringify({documentKind: 'other', findings}));
}

async function readBrochure() {
  return readDocuments(await createOwner(server), {'brochure.pdf': brochure});
}

beforeEach(() => {
  modelServer.closeAllConnections();
  requests = [];
  sendReply = () => {};
});
afterAll(() => {
  modelServer.closeAllConnections();
  modelServer.close();
});

test('the request is a chat completion with page images and a JSON schema', async () => {
  replyWithFindings([]);

  await readBrochure();

  expect(requests).toMatchObject([
    {
      url: '/v1/chat/completions',
      headers: {authorization: 'Bearer test-key'},
      body: {
        model: 'test-model',
        messages: [
          {role: 'system'},
          {
            role: 'user',
            content: expect.arrayContaining([
              {
                type: 'image_url',
                image_url: {url: expect.stringMatching(/^data:image\/jpeg;base64,\/9j\//)},
              },
            ]),
          },
        ],
        response_format: {
          type: 'json_schema',
          json_schema: {
            name: 'reading',
            schema: {type: 'object', required: ['documentKind', 'findings']},
          },
        },
      },
    },
  ]);
});

test('the findings of the model become proposals', async () => {
  replyWithFindings([{field: 'city', value: 'Jiaxing', quote: '嘉兴'}]);

  expect(listProposedValues(await readBrochure(), 'city')).toEqual(['Jiaxing']);
});

test('a finding without a quote is dropped', async () => {
  replyWithFindings([{field: 'city', value: 'Jiaxing', quote: ''}]);

  expect((await readBrochure()).proposals).toEqual([]);
});

test('a reply that breaks the schema fails the file', async () => {
  replyWithFindings([
    {field: 'workModes', value: {kind: 'custom', moq: 0, dispatchDays: 5}, quote: 'MOQ 0'},
  ]);

  expect((await readBrochure()).files[0].failureCode).toBe('vision_model_failed');
});

test('a reply that is not JSON fails the file', async () => {
  replyWithContent('This is a brochure.');

  expect((await readBrochure()).files[0].failureCode).toBe('vision_model_failed');
});

test('an HTTP error fails the file', async () => {
  sendReply = response => response.writeHead(503).end();

  expect((await readBrochure()).files[0].failureCode).toBe('vision_model_failed');
});

test('a model that does not answer times out', async () => {
  const reading = readDocument({
    bytes: brochure,
    visionModel: {baseUrl, name: 'test-model', timeoutMs: 50},
  });

  await expect(reading).rejects.toThrow('vision_model_failed');
});

test('a draft whose worker never reports back fails at its deadline', async () => {
  const owner = await createOwner(server);
  await startDraft(owner, {'first.pdf': brochure, 'second.pdf': brochure});
  await waitUntil(() => requests.length > 0);

  server.clock.advance({minutes: 21});
  await server.runJob('fail_overdue_ai_drafts');

  expect(await getDraft(owner)).toMatchObject({
    status: 'failed',
    files: [{failureCode: 'reading_interrupted'}, {failureCode: 'reading_interrupted'}],
  });
});
