import type {RealtimeSocket} from '@seamlane/client';
import {AppState} from 'react-native';
import {v4 as generateUuid} from 'uuid';
import type {PushService, SystemNotifications} from '../../models/push';

/** Push without a vendor: messages arrive on the app's own socket, so only while the app runs. */
export function createSocketPushService(
  socket: RealtimeSocket,
  systemNotifications: SystemNotifications,
): PushService {
  const token = generateUuid();
  return {
    register: async () => ((await systemNotifications.requestPermission()) ? token : null),
    onMessage: handler =>
      socket.subscribe('push.received', message => {
        if (AppState.currentState === 'active') {
          handler(message);
        } else {
          void systemNotifications.display(message);
        }
      }),
    onOpen: handler => systemNotifications.onPress(handler),
  };
}
