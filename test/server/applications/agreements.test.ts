import {applicationRoutes, splitAgreement} from '@seamlane/contract/applications';
import {expect, test} from 'vitest';
import {createApplicant, createStaff} from '../../../dev/support/accounts';
import {buildApplicationInput} from '../../../dev/support/applications';
import {setUpTestServer} from '../../support/serverFixture';

const server = setUpTestServer();

function getAgreement(staff, version?) {
  return staff.call(applicationRoutes.getAgreement, {query: {version}});
}

function sendRevision(staff, baseVersion) {
  const text = {en: `Terms after version ${baseVersion}`, zh: `第 ${baseVersion} 版之后的条款`};
  return staff.send(applicationRoutes.publishAgreement, {body: {baseVersion, text}});
}

async function sendApplication(agreementVersion) {
  const applicant = await createApplicant(server);
  return applicant.send(applicationRoutes.submitApplication, {
    body: buildApplicationInput({agreementVersion}),
  });
}

test.each(['en', 'zh'])('the default %s agreement has ten headed sections', async language => {
  const {text} = await getAgreement(await createStaff(server), 1);

  expect(splitAgreement(text[language]).filter(section => section.heading)).toHaveLength(10);
});

test('a signature keeps its text after a new version is published', async () => {
  const staff = await createStaff(server);
  const signedAgreement = await getAgreement(staff);
  const {body: session} = await sendApplication(signedAgreement.version);

  await sendRevision(staff, signedAgreement.version);

  const {submissions} = await staff.call(applicationRoutes.getOfficeApplication, {
    params: {businessId: session.business.id},
  });
  expect(await getAgreement(staff, submissions[0].agreementVersion)).toEqual(signedAgreement);
});

test('a replaced version cannot be signed', async () => {
  const staff = await createStaff(server);
  const {version} = await getAgreement(staff);

  await sendRevision(staff, version);

  expect((await sendApplication(version)).body.error.code).toBe('agreement_changed');
});

test('of two revisions of one version, only one is published', async () => {
  const staff = await createStaff(server);
  const {version} = await getAgreement(staff);

  const responses = await Promise.all([sendRevision(staff, version), sendRevision(staff, version)]);

  expect(responses.map(response => response.status).sort()).toEqual([201, 409]);
});
