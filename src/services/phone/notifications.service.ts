import {PALETTES} from '@seamlane/contract';
import type {PushMessage} from '@seamlane/contract/notifications';
import {escape} from 'es-toolkit';
import {Platform} from 'react-native';
import notifyKit, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';
import type {PushHandler, SystemNotifications} from '../../../models/push';

/** Android renders a notification's title and body as HTML. */
const encodeText = (text: string) => (Platform.OS === 'android' ? escape(text) : text);

async function displayMessage(message: PushMessage) {
  const channelId = await notifyKit.createChannel({
    id: 'default',
    name: 'Seamlane',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifyKit.displayNotification({
    // A newer notification for the same screen replaces the earlier one.
    id: message.path,
    title: encodeText(message.title),
    body: encodeText(message.body),
    data: {message: JSON.stringify(message)},
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: PALETTES.light.primary,
      pressAction: {id: 'default'},
    },
    ios: {sound: 'default'},
  });
}

/** Call it once, from the entry point: the library requires its background handler before the first render. */
export function createSystemNotifications(): SystemNotifications {
  let pressHandler: PushHandler | undefined;
  // A press that launches the app arrives before a handler is set.
  let pendingMessage: PushMessage | undefined;

  function flushPendingMessage() {
    if (pressHandler && pendingMessage) {
      pressHandler(pendingMessage);
      pendingMessage = undefined;
    }
  }

  function handlePress(notification: Notification | undefined) {
    const json = notification?.data?.message;
    if (typeof json === 'string') {
      pendingMessage = JSON.parse(json) as PushMessage;
      flushPendingMessage();
    }
  }

  function handleEvent({type, detail}: Event) {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifyKit.onForegroundEvent(handleEvent);
  notifyKit.onBackgroundEvent(event => Promise.resolve(handleEvent(event)));
  if (Platform.OS === 'android') {
    void notifyKit.getInitialNotification().then(initial => handlePress(initial?.notification));
  }

  return {
    async requestPermission() {
      const {authorizationStatus} = await notifyKit.requestPermission();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },
    display: displayMessage,
    onPress(handler) {
      pressHandler = handler;
      flushPendingMessage();
      return () => {
        pressHandler = undefined;
      };
    },
  };
}
