/** A notification rendered in its recipient's language, for the device to display. */
export interface PushMessage {
  title: string;
  body: string;
  /** The app path to open. */
  path: string;
}

export interface NotificationServerEvents {
  /** The recipient's notifications were added to or read. */
  'notifications.updated': Record<string, never>;
  'push.received': PushMessage;
}
