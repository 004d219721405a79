import {attempt} from 'es-toolkit';
import type {PushHandler, SystemNotifications} from '../../../models/push';

export function createSystemNotifications(): SystemNotifications {
  const handlers = new Set<PushHandler>();
  return {
    requestPermission: async () =>
      'Notification' in window && (await Notification.requestPermission()) === 'granted',
    display(message) {
      // The tag merges the copies from several tabs. Chrome on Android throws from the constructor.
      const [, notification] = attempt(
        () =>
          new Notification(message.title, {body: message.body, tag: message.path + message.body}),
      );
      notification?.addEventListener('click', () => {
        window.focus();
        notification.close();
        handlers.forEach(handler => handler(message));
      });
    },
    onPress(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
