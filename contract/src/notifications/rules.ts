import type {TextValues} from '../i18n/texts';

export function formatOrderHeading(reference: string, title: string): string {
  return `${reference} · ${title}`;
}

/** Returns the heading of the order that a notification's `values` name, when they name one. */
export function getOrderHeading({reference, title}: TextValues): string | undefined {
  return reference && title ? formatOrderHeading(String(reference), String(title)) : undefined;
}
