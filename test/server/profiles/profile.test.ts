import {fileRoutes} from '@seamlane/contract/files';
import {profileRoutes} from '@seamlane/contract/profiles';
import {describe, expect, test} from 'vitest';
import {createMember, createOwner, createStaff} from '../../../dev/support/accounts';
import {runTransaction} from '../../../server/src/platform/context';
import {eraseBusinessProfile} from '../../../server/src/profiles/service';
import {updateProfile, uploadCertificate, uploadPhotos} from '../../support/profiles';
import {setUpTestServer} from '../../support/serverFixture';
import {uploadPhoto} from '../../support/uploads';

const server = setUpTestServer();

async function getDownloadStatus(user, file) {
  const route = user.businessId ? fileRoutes.downloadFile : fileRoutes.downloadOfficeFile;
  const {status} = await user.send(route, {params: {fileId: file.id, variant: 'original'}});
  return status;
}

describe('fields', () => {
  test('a profile that was never saved has the name and city of the application', async () => {
    const owner = await createOwner(server, {businessName: 'Reed Mill', city: 'Shaoxing'});

    const profile = await owner.call(profileRoutes.getProfile);

    expect(profile).toMatchObject({
      legalName: 'Reed Mill',
      city: 'Shaoxing',
      photos: [],
      updatedAt: null,
    });
  });

  test('a member reads every field that the owner saved', async () => {
    const owner = await createOwner(server);
    const member = await createMember(server, owner);
    const fields = {
      legalName: '绍兴芦岸纺织有限公司',
      city: '绍兴',
      language: 'zh',
      description: {en: 'Circular knits.', zh: '专做针织。'},
      categories: ['t_shirts', 'fabric'],
      services: ['dyeing'],
      qualityLevel: 'premium',
      workModes: [
        {kind: 'ready_stock', moq: 1, dispatchDays: 0},
        {kind: 'custom', moq: 300, dispatchDays: 365},
      ],
      sites: [
        {name: '一厂', city: '绍兴'},
        {name: '二厂', city: '阜阳'},
      ],
      certificates: [await uploadCertificate(owner)],
      photos: await uploadPhotos(owner, 2),
    };

    await updateProfile(owner, fields);

    expect(await member.call(profileRoutes.getProfile)).toMatchObject(fields);
  });

  test('a save keeps the fields that it omits', async () => {
    const owner = await createOwner(server);
    const sites = [{name: 'Plant 1', city: 'Ningbo'}];
    await updateProfile(owner, {sites});

    const profile = await updateProfile(owner, {services: ['oem']});

    expect(profile).toMatchObject({sites, services: ['oem']});
  });

  test('a work mode accepts typed numbers', async () => {
    const owner = await createOwner(server);

    const profile = await updateProfile(owner, {
      workModes: [{kind: 'custom', moq: '1,200', dispatchDays: '２５'}],
    });

    expect(profile.workModes).toEqual([{kind: 'custom', moq: 1200, dispatchDays: 25}]);
  });

  test.each([
    {moq: 0, dispatchDays: 10, path: 'workModes.0.moq'},
    {moq: 1, dispatchDays: -1, path: 'workModes.0.dispatchDays'},
    {moq: 1, dispatchDays: 366, path: 'workModes.0.dispatchDays'},
  ])('MOQ $moq with $dispatchDays dispatch days is refused', async ({path, ...terms}) => {
    const owner = await createOwner(server);

    const failure = await owner.callExpectingFailure(profileRoutes.updateProfile, {
      body: {workModes: [{kind: 'custom', ...terms}]},
    });

    expect(failure).toMatchObject({status: 422, fields: [{path}]});
  });

  test('a repeated work mode is refused', async () => {
    const owner = await createOwner(server);
    const workMode = {kind: 'custom', moq: 1, dispatchDays: 1};

    const failure = await owner.callExpectingFailure(profileRoutes.updateProfile, {
      body: {workModes: [workMode, workMode]},
    });

    expect(failure.fields).toMatchObject([{path: 'workModes', code: 'duplicate_value'}]);
  });

  test('a member cannot save', async () => {
    const member = await createMember(server, await createOwner(server));

    const failure = await member.callExpectingFailure(profileRoutes.updateProfile, {body: {}});

    expect(failure.status).toBe(403);
  });
});

describe('photos', () => {
  test('photos are kept in the saved order', async () => {
    const owner = await createOwner(server);
    const [first, second, third] = await uploadPhotos(owner, 3);
    await updateProfile(owner, {photos: [first, second, third]});

    const profile = await updateProfile(owner, {photos: [third, first, second]});

    expect(profile.photos).toEqual([third, first, second]);
  });

  test('a save with seven photos is refused', async () => {
    const owner = await createOwner(server);

    const failure = await owner.callExpectingFailure(profileRoutes.updateProfile, {
      body: {photos: await uploadPhotos(owner, 7)},
    });

    expect(failure.fields).toMatchObject([{path: 'photos', values: {maximum: 6}}]);
  });

  test('two uploads racing for the sixth photo leave six', async () => {
    const owner = await createOwner(server);
    await updateProfile(owner, {photos: await uploadPhotos(owner, 5)});
    const candidates = await uploadPhotos(owner, 2);

    const responses = await Promise.all(
      candidates.map(photo => owner.send(profileRoutes.addProfilePhoto, {body: photo})),
    );

    expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
    expect((await owner.call(profileRoutes.getProfile)).photos).toHaveLength(6);
  });

  test('a repeated add keeps one copy of the photo', async () => {
    const owner = await createOwner(server);
    const photo = await uploadPhoto(owner);
    await owner.call(profileRoutes.addProfilePhoto, {body: photo});

    const profile = await owner.call(profileRoutes.addProfilePhoto, {body: photo});

    expect(profile.photos).toEqual([photo]);
  });

  test('a document is refused as a photo', async () => {
    const owner = await createOwner(server);
    const {file} = await uploadCertificate(owner);

    const failure = await owner.callExpectingFailure(profileRoutes.addProfilePhoto, {body: file});

    expect(failure.code).toBe('photo_unsupported');
  });
});

describe('files', () => {
  test('the file of another business cannot be attached', async () => {
    const owner = await createOwner(server);
    const certificate = await uploadCertificate(await createOwner(server));

    const failure = await owner.callExpectingFailure(profileRoutes.updateProfile, {
      body: {certificates: [certificate]},
    });

    expect(failure.code).toBe('file_unavailable');
  });

  test('members and staff can download a certificate, and a rival cannot', async () => {
    const owner = await createOwner(server);
    const certificate = await uploadCertificate(owner);
    await updateProfile(owner, {certificates: [certificate]});

    expect(await getDownloadStatus(await createMember(server, owner), certificate.file)).toBe(200);
    expect(await getDownloadStatus(await createStaff(server), certificate.file)).toBe(200);
    expect(await getDownloadStatus(await createOwner(server), certificate.file)).toBe(404);
  });

  test('erasing a profile withdraws its files', async () => {
    const owner = await createOwner(server);
    const certificate = await uploadCertificate(owner);
    await updateProfile(owner, {certificates: [certificate]});

    await runTransaction(server.context, transaction =>
      eraseBusinessProfile(transaction, owner.businessId),
    );

    expect(await getDownloadStatus(await createStaff(server), certificate.file)).toBe(404);
  });
});
