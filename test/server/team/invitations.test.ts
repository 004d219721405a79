import {MAX_TEAM_SIZE, teamRoutes} from '@seamlane/contract/team';
import {omit, range} from 'es-toolkit';
import {expect, test} from 'vitest';
import {createApplicant, createMember, createOwner} from '../../../dev/support/accounts';
import {generateAddress} from '../../support/codes';
import {setUpTestServer} from '../../support/serverFixture';

const server = setUpTestServer();

function sendInvitation(owner, email) {
  return owner.send(teamRoutes.inviteMember, {body: {email, seesAllOrders: false, language: 'en'}});
}

async function createInvitation(email) {
  const owner = await createOwner(server);
  const {body} = await sendInvitation(owner, email);
  return {owner, params: {memberId: body.id}};
}

test('an invited person joins by accepting', async () => {
  const applicant = await createApplicant(server);
  const {owner, params} = await createInvitation(applicant.email.toUpperCase());

  const {items} = await applicant.call(teamRoutes.listInvitations);
  const session = await applicant.call(teamRoutes.acceptInvitation, {params});

  expect(items).toMatchObject([{...params, businessName: owner.businessName}]);
  expect(session).toMatchObject({role: 'member', business: {id: owner.businessId}});
});

test('an invitation is mailed in the language that the reader saved', async () => {
  const {email} = await createApplicant(server, {language: 'zh'});

  const {owner} = await createInvitation(email);

  expect((await server.waitForMail(email)).subject).toBe(
    `邀请您在 Seamlane 加入${owner.businessName}`,
  );
});

test('inviting a rival’s member looks the same as inviting an unknown address', async () => {
  const owner = await createOwner(server);
  const rivalMember = await createMember(server, await createOwner(server));

  const known = await sendInvitation(owner, rivalMember.email);
  const unknown = await sendInvitation(owner, generateAddress());

  expect(omit(known.body, ['id', 'email'])).toEqual(omit(unknown.body, ['id', 'email']));
  expect((await owner.call(teamRoutes.listMembers)).items).toContainEqual(known.body);
});

test('an invitation to another address answers 404', async () => {
  const applicant = await createApplicant(server);

  const {params} = await createInvitation(generateAddress());

  expect((await applicant.send(teamRoutes.acceptInvitation, {params})).status).toBe(404);
  expect((await applicant.send(teamRoutes.declineInvitation, {params})).status).toBe(404);
});

test('a cancelled invitation cannot be accepted', async () => {
  const applicant = await createApplicant(server);
  const {owner, params} = await createInvitation(applicant.email);

  await owner.call(teamRoutes.removeMember, {params});

  expect((await applicant.send(teamRoutes.acceptInvitation, {params})).status).toBe(404);
});

test('a declined invitation leaves the team list', async () => {
  const applicant = await createApplicant(server);
  const {owner, params} = await createInvitation(applicant.email);

  await applicant.call(teamRoutes.declineInvitation, {params});

  expect((await owner.call(teamRoutes.listMembers)).items).toMatchObject([{role: 'owner'}]);
});

test('accepting two invitations at once joins one business', async () => {
  const applicant = await createApplicant(server);
  const invitations = [
    await createInvitation(applicant.email),
    await createInvitation(applicant.email),
  ];

  const responses = await Promise.all(
    invitations.map(({params}) => applicant.send(teamRoutes.acceptInvitation, {params})),
  );

  expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
});

test('an address cannot be invited twice', async () => {
  const email = generateAddress();
  const {owner} = await createInvitation(email);

  const {body} = await sendInvitation(owner, email);

  expect(body.error.fields).toMatchObject([{path: 'email', code: 'already_on_team'}]);
});

test('resending mails the invitation again', async () => {
  const email = generateAddress();
  const {owner, params} = await createInvitation(email);

  await owner.call(teamRoutes.resendInvitation, {params});

  expect((await server.waitForMail(email, 1)).text).toContain(owner.businessName);
});

test('concurrent invitations stop at the team size limit', async () => {
  const owner = await createOwner(server);

  await Promise.all(range(MAX_TEAM_SIZE).map(() => sendInvitation(owner, generateAddress())));

  expect((await owner.call(teamRoutes.listMembers)).items).toHaveLength(MAX_TEAM_SIZE);
});
