import {applicationRoutes} from '@seamlane/contract/applications';
import {sessionRoutes} from '@seamlane/contract/sessions';
import {expect, test} from 'vitest';
import {createApplicant, createStaff} from '../../../dev/support/accounts';
import {buildApplicationInput} from '../../../dev/support/applications';
import {updateProfile} from '../../support/profiles';
import {setUpTestServer} from '../../support/serverFixture';
import {connectSocket} from '../../support/socketClient';

const server = setUpTestServer();

function sendApplication(user, overrides = {}) {
  return user.send(applicationRoutes.submitApplication, {body: buildApplicationInput(overrides)});
}

async function createPendingApplication(userOptions = {}) {
  const applicant = await createApplicant(server, userOptions);
  const {body} = await sendApplication(applicant);
  return {applicant, staff: await createStaff(server), params: {businessId: body.business.id}};
}

test('submitting makes the applicant the owner of a business pending review', async () => {
  const {body} = await sendApplication(await createApplicant(server));

  expect(body).toMatchObject({
    role: 'owner',
    business: {name: 'Tidewater Knits', status: 'pending_review', timeZone: 'Asia/Shanghai'},
  });
});

test.each([
  ['types', []],
  ['name', '  '],
  ['country', 'ZZ'],
  ['isAgreementAccepted', false],
  ['signerName', ''],
])('an application with %s = %j is refused beside that field', async (path, value) => {
  const {body} = await sendApplication(await createApplicant(server), {[path]: value});

  expect(body.error.fields).toMatchObject([{path}]);
});

test('a signature keeps the legal name that it was given for', async () => {
  const {applicant, staff, params} = await createPendingApplication();

  await updateProfile(applicant, {legalName: 'Harbour Knits'});

  const {submissions} = await staff.call(applicationRoutes.getOfficeApplication, {params});
  expect(submissions).toMatchObject([{legalName: 'Tidewater Knits'}]);
});

test('a double submission creates one business', async () => {
  const applicant = await createApplicant(server);

  const responses = await Promise.all([sendApplication(applicant), sendApplication(applicant)]);

  expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
});

test('an approval reaches the owner’s socket', async () => {
  const {applicant, staff, params} = await createPendingApplication();
  const {waitForEvent} = await connectSocket(server, applicant);

  await staff.call(applicationRoutes.approveApplication, {params});

  expect(await waitForEvent('business.updated')).toEqual(params);
  expect((await applicant.call(sessionRoutes.getSession)).business.status).toBe('approved');
});

test('a rejection mails its reason in the owner’s language', async () => {
  const {applicant, staff, params} = await createPendingApplication({language: 'zh'});

  await staff.call(applicationRoutes.rejectApplication, {params, body: {reason: '名称与执照不符'}});

  expect(await server.waitForMail(applicant.email)).toMatchObject({
    subject: '您的入驻申请未通过',
    text: expect.stringContaining('名称与执照不符'),
  });
});

test('a resubmission keeps the rejected signature and its decision', async () => {
  const {applicant, staff, params} = await createPendingApplication();
  await staff.call(applicationRoutes.rejectApplication, {params, body: {reason: 'Wrong name'}});

  await sendApplication(applicant, {name: 'Tidewater Knits Ltd', signerName: 'Wei Lin'});

  expect(await staff.call(applicationRoutes.getOfficeApplication, {params})).toMatchObject({
    name: 'Tidewater Knits Ltd',
    status: 'pending_review',
    submissions: [
      {signerName: 'Wei Lin', review: null},
      {signerName: 'Lin Wei', review: {rejectReason: 'Wrong name', reviewerName: staff.name}},
    ],
  });
});

test('an approved business cannot apply again', async () => {
  const {applicant, staff, params} = await createPendingApplication();

  await staff.call(applicationRoutes.approveApplication, {params});

  expect((await sendApplication(applicant)).body.error.code).toBe('application_already_submitted');
});

test('an approval racing a rejection has one outcome', async () => {
  const {staff, params} = await createPendingApplication();

  const responses = await Promise.all([
    staff.send(applicationRoutes.approveApplication, {params}),
    staff.send(applicationRoutes.rejectApplication, {params, body: {reason: 'Wrong name'}}),
  ]);

  expect(responses.map(response => response.status).sort()).toEqual([204, 409]);
});

test('the review queue pages from the oldest application', async () => {
  server.clock.advance({days: -2});
  const oldest = await createPendingApplication();
  server.clock.advance({days: 1});
  const {staff, params} = await createPendingApplication();

  const firstPage = await staff.call(applicationRoutes.listApplications, {query: {limit: 1}});
  const secondPage = await staff.call(applicationRoutes.listApplications, {
    query: {limit: 1, cursor: firstPage.nextCursor},
  });

  expect([...firstPage.items, ...secondPage.items]).toMatchObject([oldest.params, params]);
});
