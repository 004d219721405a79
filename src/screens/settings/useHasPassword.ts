import {useGetAccountQuery} from '../../services/accountsApi';

/** Returns false for an account that signs in with codes only, and true until that is known. */
export function useHasPassword(): boolean {
  return useGetAccountQuery().data?.hasPassword ?? true;
}
