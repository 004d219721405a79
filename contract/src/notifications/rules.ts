import type {TextValues} from '../i18n/texts';

/** Returns the reference and title of the order that a notification is about, when it has one. */
export function getOrderHeading({reference, title}: TextValues): string | undefined {
  return reference && title ? `${reference} · ${title}` : undefined;
}
