import type {LocalizedText, TextCatalog} from './texts';

/** The groups of notifications that a user can switch off in Settings. */
export const NOTIFICATION_TOPICS = [
  'offers',
  'messages',
  'production',
  'stock',
  'business',
] as const;
export type NotificationTopic = (typeof NOTIFICATION_TOPICS)[number];

/** The texts of one area that more than one of the app, back office and server display. */
interface AreaTexts {
  /** Error codes with their HTTP status. Codes for a single field use 422. */
  errors?: Record<string, LocalizedText & {status: number}>;
  /** Display names of enumerated values, keyed `<enumeration>.<value>`. */
  labels?: TextCatalog;
  /** Lines that the server writes into a thread's chat. */
  systemMessages?: TextCatalog;
  /** Entries in a supplier's notification list. */
  notifications?: Record<string, LocalizedText & {topic: NotificationTopic}>;
  /** Entries in an order's history and the event feed, keyed `<subject>.<past participle>`. */
  orderEvents?: TextCatalog;
}

export function defineAreaTexts<const Texts extends AreaTexts>(texts: Texts): Texts {
  return texts;
}
