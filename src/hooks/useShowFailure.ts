import {useErrorText} from '@seamlane/client';
import {useCallback} from 'react';
import {showToast} from '../components/Toast';

/** Returns a function that shows a failed call as a toast. */
export function useShowFailure() {
  const {describeFailure} = useErrorText();
  return useCallback(
    (error: unknown) => showToast('danger', describeFailure(error)),
    [describeFailure],
  );
}
