import {useSession} from '../../context/sessionContext';
import {useListInvitationsQuery} from '../../services/teamApi';

/** Returns the invitations that the user can accept, which is none once they belong to a business. */
export function useOpenInvitations() {
  const {currentData, isLoading} = useListInvitationsQuery(undefined, {
    skip: useSession().role !== 'applicant',
  });
  return {invitations: currentData?.items ?? [], isLoading};
}
