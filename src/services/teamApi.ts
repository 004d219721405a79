import type {Page} from '@seamlane/contract';
import {teamRoutes, type AssignableThread} from '@seamlane/contract/team';
import {api} from './api';
import {callRoute} from './callRoute';
import {defineMutation, defineQuery, infiniteQueryOptions} from './routeEndpoints';

const teamQueries = api.injectEndpoints({
  endpoints: build => ({
    listMembers: defineQuery(build, teamRoutes.listMembers, {providesTags: ['Team']}),
    listAssignees: defineQuery(build, teamRoutes.listAssignees, {providesTags: ['Team']}),
    listInvitations: defineQuery(build, teamRoutes.listInvitations, {providesTags: ['Team']}),
    listAssignableThreads: build.infiniteQuery<
      Page<AssignableThread>,
      {memberId: string},
      string | null
    >({
      infiniteQueryOptions,
      queryFn: ({queryArg, pageParam}, storeApi) =>
        callRoute(storeApi, teamRoutes.listAssignableThreads, {
          params: queryArg,
          query: {cursor: pageParam ?? undefined},
        }),
      providesTags: ['Team', 'Orders'],
    }),
  }),
});

function patchSeesAllOrders(memberId: string, seesAllOrders: boolean) {
  return teamQueries.util.updateQueryData('listMembers', undefined, ({items}) => {
    const member = items.find(item => item.id === memberId);
    if (member) {
      member.seesAllOrders = seesAllOrders;
    }
  });
}

function patchAssignee(threadId: string, memberId: string, isAssigned: boolean) {
  return teamQueries.util.updateQueryData('listAssignees', {params: {threadId}}, ({items}) => {
    const assignee = items.find(item => item.id === memberId);
    if (assignee) {
      assignee.isAssigned = isAssigned;
    }
  });
}

function patchAssignableThread(threadId: string, memberId: string, isAssigned: boolean) {
  return teamQueries.util.updateQueryData('listAssignableThreads', {memberId}, ({pages}) => {
    const thread = pages.flatMap(page => page.items).find(item => item.threadId === threadId);
    if (thread) {
      thread.isAssigned = isAssigned;
    }
  });
}

/** The two toggles update the cache optimistically, and revert it when the call fails. */
const teamMutations = api.injectEndpoints({
  endpoints: build => ({
    inviteMember: defineMutation(build, teamRoutes.inviteMember, {invalidatesTags: ['Team']}),
    resendInvitation: defineMutation(build, teamRoutes.resendInvitation),
    removeMember: defineMutation(build, teamRoutes.removeMember, {invalidatesTags: ['Team']}),
    acceptInvitation: defineMutation(build, teamRoutes.acceptInvitation, {
      invalidatesTags: ['Team', 'Session'],
    }),
    declineInvitation: defineMutation(build, teamRoutes.declineInvitation, {
      invalidatesTags: ['Team'],
    }),
    updateMember: defineMutation(build, teamRoutes.updateMember, {
      invalidatesTags: ['Team'],
      onQueryStarted({params, body}, {dispatch, queryFulfilled}) {
        const patch = dispatch(patchSeesAllOrders(params.memberId, body.seesAllOrders));
        queryFulfilled.catch(patch.undo);
      },
    }),
    setAssignment: defineMutation(build, teamRoutes.setAssignment, {
      invalidatesTags: ['Team'],
      onQueryStarted({params: {threadId, memberId}, body}, {dispatch, queryFulfilled}) {
        const patches = [
          dispatch(patchAssignee(threadId, memberId, body.isAssigned)),
          dispatch(patchAssignableThread(threadId, memberId, body.isAssigned)),
        ];
        queryFulfilled.catch(() => patches.forEach(patch => patch.undo()));
      },
    }),
  }),
});

export const {
  useListMembersQuery,
  useListAssigneesQuery,
  useListInvitationsQuery,
  useListAssignableThreadsInfiniteQuery,
} = teamQueries;

export const {
  useInviteMemberMutation,
  useResendInvitationMutation,
  useRemoveMemberMutation,
  useAcceptInvitationMutation,
  useDeclineInvitationMutation,
  useUpdateMemberMutation,
  useSetAssignmentMutation,
} = teamMutations;
