export interface NotificationServerEvents {
  'notification.created': {id: string};
}
