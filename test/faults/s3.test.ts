import {randomBytes, randomUUID} from 'node:crypto';
import {writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {S3} from '@aws-sdk/client-s3';
import {fileRoutes} from '@seamlane/contract/files';
import {range} from 'es-toolkit';
import {afterAll, beforeAll, describe, expect, onTestFinished, test} from 'vitest';
import {createOwner} from '../../dev/support/accounts';
import {parseSettings} from '../../server/src/platform/settings';
import {createS3Storage} from '../../server/src/platform/storage/s3Storage';
import {createDeployment} from '../support/productionServer';
import {uploadFile, uploadPhoto} from '../support/uploads';

const {TEST_S3_URL} = process.env;

if (!TEST_S3_URL) {
  process.stderr.write(
    'The S3 tests are skipped: set TEST_S3_URL to http://<key id>:<secret>@<host>:<port>.\n',
  );
}

describe.runIf(TEST_S3_URL)('S3 storage', () => {
  const Bucket = `seamlane-test-${randomUUID()}`;
  let client, settings, deployment, server;

  beforeAll(async () => {
    const {origin, username, password} = new URL(TEST_S3_URL);
    client = new S3({
      endpoint: origin,
      region: 'us-east-1',
      forcePathStyle: true,
      credentials: {accessKeyId: username, secretAccessKey: password},
    });
    await client.createBucket({Bucket});
    settings = {
      STORAGE_DIRECTORY: '',
      S3_BUCKET: Bucket,
      S3_ENDPOINT: origin,
      S3_ACCESS_KEY_ID: username,
      S3_SECRET_ACCESS_KEY: password,
    };
    deployment = await createDeployment();
    server = await deployment.startServer(settings);
  });

  afterAll(async () => {
    await deployment.destroy();
    const {Contents = []} = await client.listObjectsV2({Bucket});
    await Promise.all(Contents.map(({Key}) => client.deleteObject({Bucket, Key})));
    await client.deleteBucket({Bucket});
  });

  test('a document uploaded to one process downloads from another', async () => {
    const otherServer = await deployment.startServer(settings);
    const owner = await createOwner(server);
    const content = randomBytes(10_000_000);

    const file = await uploadFile(owner, 'document', '纸样.dxf', content);

    const bytes = await otherServer.createClient(owner).call(fileRoutes.downloadFile, {
      params: {fileId: file.id, variant: 'original'},
    });
    expect(bytes.equals(content)).toBe(true);
  });

  test('a photo has a thumbnail', async () => {
    const owner = await createOwner(server);
    const photo = await uploadPhoto(owner);

    const {headers} = await owner.send(fileRoutes.downloadFile, {
      params: {fileId: photo.id, variant: 'thumbnail'},
    });

    expect(headers['content-type']).toBe('image/webp');
  });

  test('an object can be removed twice', async () => {
    const storage = await createS3Storage(parseSettings(server.environment));
    await storage.write('ab/removed', import.meta.filename);

    await storage.remove('ab/removed');
    await storage.remove('ab/removed');

    await expect(storage.read('ab/removed')).rejects.toMatchObject({name: 'NoSuchKey'});
  });

  test('60 unfinished downloads do not block an upload', async () => {
    const storage = await createS3Storage(parseSettings(server.environment));
    const sourcePath = join(deployment.directory, 'large');
    await writeFile(sourcePath, randomBytes(1_000_000));
    await storage.write('ab/large', sourcePath);

    const downloads = await Promise.all(range(60).map(() => storage.read('ab/large')));
    onTestFinished(() => downloads.forEach(download => download.destroy()));

    await expect(storage.write('ab/next', import.meta.filename)).resolves.toBeUndefined();
  });

  test.each([{S3_BUCKET: 'seamlane-missing'}, {S3_SECRET_ACCESS_KEY: 'incorrect'}])(
    'the setting %j stops the start with a message',
    async overrides => {
      await expect(deployment.startServer({...settings, ...overrides})).rejects.toThrow(
        /S3_BUCKET .* is not accessible/,
      );
    },
  );
});
