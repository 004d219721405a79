import {aiFillRoutes, buildProfileChanges, MAX_DRAFT_FILE_BYTES} from '@seamlane/contract/ai-fill';
import {fileRoutes} from '@seamlane/contract/files';
import {profileRoutes} from '@seamlane/contract/profiles';
import {range} from 'es-toolkit';
import {describe, expect, test} from 'vitest';
import {drawGarment} from '../../../dev/sampleData/drawings';
import {createMember, createOwner, createStaff} from '../../../dev/support/accounts';
import {
  getDraft,
  listProposedValues,
  readDocuments,
  READING_TIMEOUT_MS,
  startDraft,
} from '../../support/aiDrafts';
import {
  BROCHURE_LINES,
  createDocumentPhoto,
  createTextPdf,
  LICENCE_LINES,
} from '../../support/documents';
import {updateProfile} from '../../support/profiles';
import {setUpTestServer} from '../../support/serverFixture';
import {uploadFile} from '../../support/uploads';

const server = setUpTestServer();

const brochure = await createTextPdf([BROCHURE_LINES]);

function createCertificate(expiry) {
  return createTextPdf([
    ['GOTS Scope Certificate', 'Certificate number 260418', `Valid until ${expiry}`],
  ]);
}

describe('reading', {timeout: READING_TIMEOUT_MS}, () => {
  test('a proposal carries the words and the file that it came from', async () => {
    const draft = await readDocuments(await createOwner(server), {'宣传册.pdf': brochure});

    expect(draft.proposals.find(({field}) => field === 'workModes')).toMatchObject({
      value: {kind: 'custom', moq: 300, dispatchDays: 25},
      evidence: [{quote: '定制生产：起订量300件，交期20-25天', source: {name: '宣传册.pdf'}}],
    });
  });

  test('reading does not change the profile', async () => {
    const owner = await createOwner(server);

    await readDocuments(owner, {'brochure.pdf': brochure});

    expect((await owner.call(profileRoutes.getProfile)).updatedAt).toBeNull();
  });

  test('what the profile already holds is not proposed', async () => {
    const owner = await createOwner(server);
    await updateProfile(owner, {categories: ['t_shirts']});

    const draft = await readDocuments(owner, {'brochure.pdf': brochure});

    expect(listProposedValues(draft, 'categories')).toEqual([['hoodies']]);
  });

  test.each([92, 177])('a licence photographed at %i degrees is read', async degrees => {
    const photo = await createDocumentPhoto(LICENCE_LINES, degrees);

    const draft = await readDocuments(await createOwner(server), {'licence.jpg': photo});

    expect(listProposedValues(draft, 'legalName')).toEqual(['嘉兴禾序制衣有限公司']);
  });

  test('a picture without text is proposed as a product photo', async () => {
    const draft = await readDocuments(await createOwner(server), {
      'hoodie.png': await drawGarment('hoodie', 'teal'),
    });

    expect(listProposedValues(draft, 'photos')).toMatchObject([{name: 'hoodie.png'}]);
  });

  test('of two issues of a certificate, the later one is proposed with its file', async () => {
    const draft = await readDocuments(await createOwner(server), {
      'old.pdf': await createCertificate('2026-04-17'),
      'new.pdf': await createCertificate('2027-04-17'),
    });

    expect(listProposedValues(draft, 'certificates')).toMatchObject([
      {name: 'GOTS', expiresOn: '2027-04-17', file: {name: 'new.pdf'}},
    ]);
  });

  test('pages past the eighth are not read', async () => {
    const pages = [...range(8).map(() => BROCHURE_LINES), [...BROCHURE_LINES, '新品：泳装']];

    const draft = await readDocuments(await createOwner(server), {
      'long.pdf': await createTextPdf(pages),
    });

    expect(draft.files[0].pageCount).toBe(9);
    expect(listProposedValues(draft, 'categories').flat()).not.toContain('swimwear');
  });

  test('each unreadable file is named while the rest are read', async () => {
    const draft = await readDocuments(await createOwner(server), {
      'locked.pdf': await createTextPdf([BROCHURE_LINES], {userPassword: 'secret'}),
      'truncated.pdf': brochure.subarray(0, 200),
      'notes.pdf': 'plain text',
      'blank.pdf': await createTextPdf([[]]),
      'brochure.pdf': brochure,
    });

    expect(draft.status).toBe('ready');
    expect(draft.files.map(file => file.failureCode)).toEqual([
      'document_locked',
      'document_damaged',
      'document_unsupported',
      'document_blank',
      null,
    ]);
  });

  test('a draft fails when all of its files do', async () => {
    const draft = await readDocuments(await createOwner(server), {'notes.pdf': 'plain text'});

    expect(draft.status).toBe('failed');
  });

  test('an accepted certificate keeps its file after the draft is discarded', async () => {
    const owner = await createOwner(server);
    const draft = await readDocuments(owner, {'gots.pdf': await createCertificate('2027-04-17')});
    const changes = buildProfileChanges(
      await owner.call(profileRoutes.getProfile),
      draft.proposals,
    );
    const {certificates} = await updateProfile(owner, changes);

    await owner.call(aiFillRoutes.discardAiDraft);

    const staff = await createStaff(server);
    const params = {fileId: certificates[0].file.id, variant: 'original'};
    expect((await staff.send(fileRoutes.downloadOfficeFile, {params})).status).toBe(200);
  });
});

describe('access and limits', () => {
  const startExpectingFailure = (owner, files) =>
    owner.callExpectingFailure(aiFillRoutes.startAiDraft, {
      body: {fileIds: files.map(file => file.id)},
    });

  test('another business does not see the draft', async () => {
    await startDraft(await createOwner(server), {'notes.pdf': 'plain text'});

    expect(await getDraft(await createOwner(server))).toBeNull();
  });

  test('a member cannot download the documents', async () => {
    const owner = await createOwner(server);
    const member = await createMember(server, owner);

    const draft = await startDraft(owner, {'notes.pdf': 'plain text'});

    const params = {fileId: draft.files[0].file.id, variant: 'original'};
    expect((await member.send(fileRoutes.downloadFile, {params})).status).toBe(404);
  });

  test('the file of another business is refused', async () => {
    const file = await uploadFile(await createOwner(server), 'document', 'a.pdf', brochure);

    expect((await startExpectingFailure(await createOwner(server), [file])).code).toBe(
      'file_unavailable',
    );
  });

  test('a file over 10 MB is refused', async () => {
    const owner = await createOwner(server);
    const file = await uploadFile(
      owner,
      'document',
      'large.pdf',
      Buffer.alloc(MAX_DRAFT_FILE_BYTES + 1),
    );

    expect(await startExpectingFailure(owner, [file])).toMatchObject({
      status: 413,
      values: {megabytes: 10},
    });
  });

  test('eleven files are refused', async () => {
    const owner = await createOwner(server);
    const files = await Promise.all(
      range(11).map(() => uploadFile(owner, 'document', 'a.pdf', 'text')),
    );

    expect((await startExpectingFailure(owner, files)).fields).toMatchObject([
      {code: 'too_many_items'},
    ]);
  });

  test('the eleventh draft of an hour is refused', async () => {
    const owner = await createOwner(server);
    const file = await uploadFile(owner, 'document', 'a.pdf', 'text');
    await Promise.all(
      range(10).map(() => owner.call(aiFillRoutes.startAiDraft, {body: {fileIds: [file.id]}})),
    );

    expect((await startExpectingFailure(owner, [file])).status).toBe(429);
  });
});
