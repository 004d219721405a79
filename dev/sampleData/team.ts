import {teamRoutes} from '@seamlane/contract/team';
import {createMember} from '../support/accounts';

export async function loadTeamSampleData(server, {owners: {harbour}, member, orders}) {
  await createMember(server, harbour, {
    email: 'production@harbour.example',
    name: 'Grace Lam',
    seesAllOrders: true,
  });
  await harbour.call(teamRoutes.inviteMember, {
    body: {email: 'warehouse@harbour.example', seesAllOrders: false, language: 'zh'},
  });
  for (const {threadId} of [orders.activeHoodie, orders.lateShirt, orders.offeredTee]) {
    await harbour.call(teamRoutes.setAssignment, {
      params: {threadId, memberId: member.memberId},
      body: {isAssigned: true},
    });
  }
}
