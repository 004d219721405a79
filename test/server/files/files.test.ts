import {randomUUID} from 'node:crypto';
import {fileRoutes, MAX_FILE_BYTES} from '@seamlane/contract/files';
import sharp from 'sharp';
import {beforeAll, expect, test} from 'vitest';
import {createMember, createOwner} from '../../../dev/support/accounts';
import {linkFiles} from '../../../server/src/files/linkService';
import {authorizeToken} from '../../../server/src/platform/auth/authorize';
import {setUpTestServer} from '../../support/serverFixture';
import {createImage, uploadFile, uploadPhoto} from '../../support/uploads';

const server = setUpTestServer();
let owner;

beforeAll(async () => {
  owner = await createOwner(server);
});

function downloadFile(user, file, variant = 'original') {
  return user.send(fileRoutes.downloadFile, {params: {fileId: file.id, variant}});
}

function uploadInvalidPhoto(content) {
  return owner.callExpectingFailure(fileRoutes.uploadFile, {
    query: {kind: 'photo'},
    file: new File([content], 'photo.jpg'),
  });
}

async function linkToBusiness(user, file) {
  const actor = await authorizeToken(server.context, user.token, 'files.transfer');
  return linkFiles(
    server.context,
    actor,
    {recordId: randomUUID(), audience: 'business', audienceId: user.businessId},
    [file.id],
  );
}

test('a photo is stored upright', async () => {
  const sideways = await createImage(64, 48).withMetadata({orientation: 6}).jpeg().toBuffer();

  expect(await uploadFile(owner, 'photo', 'photo.jpg', sideways)).toMatchObject({
    width: 48,
    height: 64,
  });
});

test('a photo loses its location data', async () => {
  const located = await createImage()
    .withExif({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '29/1 52/1 0/1'}})
    .jpeg()
    .toBuffer();
  const file = await uploadFile(owner, 'photo', 'photo.jpg', located);

  const {body} = await downloadFile(owner, file);

  expect((await sharp(body).metadata()).exif).toBeUndefined();
});

test('a thumbnail fits 480 pixels', async () => {
  const file = await uploadFile(
    owner,
    'photo',
    'photo.png',
    await createImage(1920, 960).png().toBuffer(),
  );

  const {body, headers} = await downloadFile(owner, file, 'thumbnail');

  expect(headers['content-type']).toBe('image/webp');
  expect(await sharp(body).metadata()).toMatchObject({width: 480, height: 240});
});

test('a document keeps its bytes and its Chinese name', async () => {
  const content = Buffer.from('%!PS-Adobe-3.0 EPSF-3.0\n');
  const file = await uploadFile(owner, 'document', '织唛 原稿.eps', content);

  const {body, headers} = await downloadFile(owner, file);

  expect(body).toEqual(content);
  expect(decodeURIComponent(headers['content-disposition'])).toContain('织唛 原稿.eps');
});

test.each([
  ['page.html', '<script>alert(1)</script>'],
  ['logo.svg', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9" onload="alert(1)"/>'],
])('%s is served as a sandboxed attachment', async (name, content) => {
  const {headers} = await downloadFile(owner, await uploadFile(owner, 'document', name, content));

  expect(headers['content-type']).toBe('application/octet-stream');
  expect(headers['content-disposition']).toMatch(/^attachment/);
  expect(headers['content-security-policy']).toContain('sandbox');
});

test('a photo is judged by its content, not its name', async () => {
  expect(await uploadInvalidPhoto('not an image')).toMatchObject({code: 'photo_unsupported'});
});

test('a truncated photo is refused', async () => {
  const photo = await createImage().jpeg().toBuffer();

  expect(await uploadInvalidPhoto(photo.subarray(0, 100))).toMatchObject({
    code: 'photo_unreadable',
  });
});

test('a photo that declares too many pixels is refused', async () => {
  const photo = await createImage().jpeg().toBuffer();
  const dimensionsOffset = photo.indexOf(Buffer.from([0xff, 0xc0])) + 5;
  photo.writeUInt16BE(30_000, dimensionsOffset);
  photo.writeUInt16BE(30_000, dimensionsOffset + 2);

  expect(await uploadInvalidPhoto(photo)).toMatchObject({code: 'photo_too_many_pixels'});
});

test('a file past the size limit is refused', async () => {
  expect(await uploadInvalidPhoto(Buffer.alloc(MAX_FILE_BYTES + 1))).toMatchObject({
    status: 413,
    code: 'file_too_large',
  });
});

test('a member of the audience can fetch a linked file', async () => {
  const file = await uploadPhoto(owner);
  await linkToBusiness(owner, file);

  expect((await downloadFile(await createMember(server, owner), file)).status).toBe(200);
});

test('a rival cannot fetch a linked file', async () => {
  const file = await uploadPhoto(owner);
  await linkToBusiness(owner, file);

  expect((await downloadFile(await createOwner(server), file)).status).toBe(404);
});

test("a rival cannot link another business's file to a record", async () => {
  const file = await uploadPhoto(owner);

  await expect(linkToBusiness(await createOwner(server), file)).rejects.toThrow('file_unavailable');
});

test('cleanup deletes only the uploads that no record refers to after a day', async () => {
  const unlinkedFile = await uploadPhoto(owner);
  const linkedFile = await uploadPhoto(owner);
  await linkToBusiness(owner, linkedFile);

  server.clock.advance({hours: 25});
  await server.runJob('delete_unlinked_files');

  expect((await downloadFile(owner, unlinkedFile)).status).toBe(404);
  expect((await downloadFile(owner, linkedFile)).status).toBe(200);
});
