import {createPageSchema, pageQuerySchema} from '../api/pagination';
import {defineRoutes} from '../api/route';
import {
  deviceSchema,
  notificationSchema,
  notificationSettingsSchema,
  readSelectionSchema,
  toggleChangeSchema,
  unreadSummarySchema,
} from './schemas';

export const notificationRoutes = defineRoutes({
  listNotifications: {
    method: 'GET',
    path: '/notifications',
    summary: 'List notifications, newest first',
    permission: 'account.manage',
    query: pageQuerySchema,
    response: createPageSchema(notificationSchema),
  },
  getUnreadNotifications: {
    method: 'GET',
    path: '/notifications/unread',
    summary: 'Count unread notifications',
    permission: 'account.manage',
    response: unreadSummarySchema,
  },
  readNotifications: {
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark the notifications of one screen, or all of them, as read',
    permission: 'account.manage',
    body: readSelectionSchema,
  },
  getNotificationSettings: {
    method: 'GET',
    path: '/notifications/settings',
    summary: 'Read which channels and topics are switched on',
    permission: 'account.manage',
    response: notificationSettingsSchema,
  },
  setNotificationToggle: {
    method: 'PATCH',
    path: '/notifications/settings',
    summary: 'Switch one channel or topic on or off',
    permission: 'account.manage',
    body: toggleChangeSchema,
  },
  registerDevice: {
    method: 'PUT',
    path: '/device',
    summary: 'Register a push token until the calling session ends',
    permission: 'account.manage',
    body: deviceSchema,
  },
});
