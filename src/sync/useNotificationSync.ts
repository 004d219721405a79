import {useLinkTo} from '@react-navigation/native';
import type {PushMessage} from '@seamlane/contract/notifications';
import {useEffect, useEffectEvent} from 'react';
import {showToast} from '../components/Toast';
import {useServices} from '../context/servicesContext';
import {useSocketEvent} from '../hooks/useSocketEvent';
import {useAppDispatch} from '../hooks/useStore';
import {api} from '../services/api';
import {useDeviceRegistration} from '../services/notificationsApi';
import {useReadOnVisit, useVisiblePath} from './useReadOnVisit';

/** The server unregisters the device when the session ends, so sign-out needs no call of its own. */
function usePushRegistration(): void {
  const [registerDevice, {isError}] = useDeviceRegistration();
  useEffect(() => void registerDevice(), [registerDevice]);
  useSocketEvent('connect', () => {
    if (isError) {
      void registerDevice();
    }
  });
}

function usePushHandlers(visiblePath: string | undefined): void {
  const {push} = useServices();
  const linkTo = useLinkTo();
  const openMessage = useEffectEvent(({path}: PushMessage) => linkTo(path));
  const showMessage = useEffectEvent(({title, body, path}: PushMessage) => {
    if (path !== visiblePath) {
      showToast('primary', title, body);
    }
  });

  useEffect(() => push.onMessage(showMessage), [push]);
  useEffect(() => push.onOpen(openMessage), [push]);
}

export function useNotificationSync(): void {
  const dispatch = useAppDispatch();
  const visiblePath = useVisiblePath();
  usePushRegistration();
  usePushHandlers(visiblePath);
  useReadOnVisit(visiblePath);
  useSocketEvent('notifications.updated', () =>
    dispatch(api.util.invalidateTags(['Notifications'])),
  );
}
