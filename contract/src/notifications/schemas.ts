import * as z from 'zod';
import {NOTIFICATION_TOPICS} from '../i18n/areaTexts';
import {sharedTexts, type NotificationCode} from '../i18n/sharedTexts';
import {textValuesSchema} from '../i18n/texts';
import {timestampSchema} from '../values/dates';
import {createRequiredTextSchema, idSchema} from '../values/strings';

export const notificationSchema = z.object({
  id: idSchema,
  code: z.enum(Object.keys(sharedTexts.notifications) as NotificationCode[]),
  values: textValuesSchema.describe('On an order, these include its reference and title'),
  path: z.string().describe('The app path to open'),
  createdAt: timestampSchema,
  isRead: z.boolean(),
});
export type AppNotification = z.infer<typeof notificationSchema>;

export const unreadSummarySchema = z.object({
  unreadCount: z.number(),
  unreadPaths: z.array(z.string()).describe('The paths of the most recent unread notifications'),
});
export type UnreadSummary = z.infer<typeof unreadSummarySchema>;

export const readSelectionSchema = z.object({
  path: createRequiredTextSchema(200).optional().describe('Omit it to mark everything as read'),
});

/** A channel that is off sends nothing. A topic that is off is not even listed. */
export const NOTIFICATION_TOGGLES = ['push', 'mail', ...NOTIFICATION_TOPICS] as const;
export type NotificationToggle = (typeof NOTIFICATION_TOGGLES)[number];
const toggleSchema = z.enum(NOTIFICATION_TOGGLES);

export const notificationSettingsSchema = z.record(toggleSchema, z.boolean());
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

export const toggleChangeSchema = z.object({toggle: toggleSchema, isEnabled: z.boolean()});
export type ToggleChange = z.infer<typeof toggleChangeSchema>;

export const deviceSchema = z.object({pushToken: createRequiredTextSchema(500)});
