import {notifications} from '@mantine/notifications';
import {useErrorText} from '@seamlane/client';

export function showToast(
  color: 'success' | 'warning' | 'danger',
  message: string,
  title?: string,
): void {
  notifications.show({color, message, title, withBorder: true, withCloseButton: false});
}

/** Returns a function that shows a failed call as a toast. */
export function useShowFailure() {
  const {describeFailure} = useErrorText();
  return (error: unknown) => showToast('danger', describeFailure(error));
}
