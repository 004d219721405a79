import type {PushMessage} from '@seamlane/contract/notifications';

export type PushHandler = (message: PushMessage) => void;

/** Each `on…` method returns a function that removes `handler`. */
export interface PushService {
  /** Asks for permission if needed, and returns the device's token, or null without permission. */
  register(): Promise<string | null>;
  /** Calls `handler` with each message that arrives while the app is in the foreground. */
  onMessage(handler: PushHandler): () => void;
  /** Calls `handler` when the user presses a system notification. */
  onOpen(handler: PushHandler): () => void;
}

/** The operating system's or the browser's own notifications. */
export interface SystemNotifications {
  requestPermission(): Promise<boolean>;
  display(message: PushMessage): void | Promise<void>;
  onPress(handler: PushHandler): () => void;
}
