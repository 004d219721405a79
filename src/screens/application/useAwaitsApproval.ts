import {useDraft} from '../../hooks/useDraft';

/** A saved flag: set when this device shows a pending review, and cleared when the approval is dismissed. */
export function useAwaitsApproval() {
  return useDraft<boolean>('application.awaitsApproval');
}
