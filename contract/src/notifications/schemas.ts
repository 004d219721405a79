import * as z from 'zod';
import {NOTIFICATION_TOPICS} from '../i18n/areaTexts';
import {sharedTexts, type NotificationCode} from '../i18n/sharedTexts';
import {textValuesSchema} from '../i18n/texts';
import {timestampSchema} from '../values/dates';
import {createRequiredTextSchema} from '../values/strings';

const notificationIdSchema = z.int().positive();

export const notificationSchema = z.object({
  id: notificationIdSchema,
  code: z.enum(Object.keys(sharedTexts.notifications) as NotificationCode[]),
  values: textValuesSchema.describe('On an order, these include its reference and title'),
  path: z.string().describe('The app path to open'),
  createdAt: timestampSchema,
  isRead: z.boolean(),
});
export type AppNotification = z.infer<typeof notificationSchema>;

export const readSelectionSchema = z.object({
  path: createRequiredTextSchema(200).optional().describe('Only those that open this path'),
  maxId: notificationIdSchema.optional().describe('Only those up to this id'),
});
export type ReadSelection = z.infer<typeof readSelectionSchema>;

export const NOTIFICATION_CHANNELS = ['push', 'mail'] as const;
export const NOTIFICATION_TOGGLES = [...NOTIFICATION_CHANNELS, ...NOTIFICATION_TOPICS] as const;
export type NotificationToggle = (typeof NOTIFICATION_TOGGLES)[number];
const toggleSchema = z.enum(NOTIFICATION_TOGGLES);

export const notificationSettingsSchema = z.record(toggleSchema, z.boolean());
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

export const settingsChangeSchema = z.partialRecord(toggleSchema, z.boolean());

export const deviceSchema = z.object({pushToken: createRequiredTextSchema(500)});
