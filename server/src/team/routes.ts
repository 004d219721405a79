import {teamRoutes} from '@seamlane/contract/team';
import type {Area} from '../platform/area';
import {defineEndpoint} from '../platform/http/endpoint';
import {listAssignableThreads, listAssignees, setAssignment} from './assignmentService';
import {
  acceptInvitation,
  declineInvitation,
  inviteMember,
  listInvitations,
  resendInvitation,
  sendInvitationJobHandler,
} from './invitationService';
import {listMembers, removeMember, setSeesAllOrders} from './service';

export const teamArea: Area = {
  endpoints: [
    defineEndpoint(teamRoutes.listMembers, (context, {actor}) => listMembers(context, actor)),
    defineEndpoint(teamRoutes.inviteMember, (context, {actor, body}) =>
      inviteMember(context, actor, body),
    ),
    defineEndpoint(teamRoutes.resendInvitation, (context, {actor, params}) =>
      resendInvitation(context, actor, params.memberId),
    ),
    defineEndpoint(teamRoutes.updateMember, (context, {actor, params, body}) =>
      setSeesAllOrders(context, actor, params.memberId, body.seesAllOrders),
    ),
    defineEndpoint(teamRoutes.removeMember, (context, {actor, params}) =>
      removeMember(context, actor, params.memberId),
    ),
    defineEndpoint(teamRoutes.listAssignableThreads, (context, {actor, params, query}) =>
      listAssignableThreads(context, actor, params.memberId, query),
    ),
    defineEndpoint(teamRoutes.listAssignees, (context, {actor, params}) =>
      listAssignees(context, actor, params.threadId),
    ),
    defineEndpoint(teamRoutes.setAssignment, (context, {actor, params, body}) =>
      setAssignment(context, actor, params, body.isAssigned),
    ),
    defineEndpoint(teamRoutes.listInvitations, (context, {actor}) =>
      listInvitations(context, actor),
    ),
    defineEndpoint(teamRoutes.acceptInvitation, (context, {actor, params}) =>
      acceptInvitation(context, actor, params.memberId),
    ),
    defineEndpoint(teamRoutes.declineInvitation, (context, {actor, params}) =>
      declineInvitation(context, actor, params.memberId),
    ),
  ],
  jobHandlers: [sendInvitationJobHandler],
};
