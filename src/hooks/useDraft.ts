import {useMemo} from 'react';
import {useSession} from '../context/sessionContext';
import {draftChanged} from '../features/draftsSlice';
import {useAppStore} from './useStore';

/** Reads and writes the current user's saved draft under `key`. Saving does not render the caller again. */
export function useDraft<Draft>(key: string) {
  const store = useAppStore();
  const userId = useSession().user.id;
  return useMemo(
    () => ({
      read: () => store.getState().drafts.byUser[userId]?.[key] as Draft | undefined,
      save: (value: Draft) => void store.dispatch(draftChanged({userId, key, value})),
      clear: () => void store.dispatch(draftChanged({userId, key, value: undefined})),
    }),
    [store, userId, key],
  );
}
