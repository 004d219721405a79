import {pick} from 'es-toolkit';

/** Database, parser and SMTP errors repeat their input as quoted text, an address, a URL or a token. */
const USER_DATA_PATTERN = /["'`“][\s\S]*["'`”]|\S+@\S+|\w+:\/\/\S+|[\w-]{40,}|\d{6,}/g;
const MAX_ERROR_TEXT_LENGTH = 500;

export function redactErrorText(text: string): string {
  const truncatedText =
    text.length > MAX_ERROR_TEXT_LENGTH ? `${text.slice(0, MAX_ERROR_TEXT_LENGTH)}"` : text;
  return truncatedText.replace(USER_DATA_PATTERN, '[redacted]');
}

const REPORTED_FIELDS = [
  'type',
  'event_id',
  'timestamp',
  'level',
  'platform',
  'environment',
  'release',
  'dist',
  'sdk',
  'debug_meta',
  'tags',
  'fingerprint',
] as const;

interface CrashEvent extends Partial<Record<(typeof REPORTED_FIELDS)[number], unknown>> {
  user?: {id?: string | number};
  contexts?: {os?: unknown; runtime?: unknown};
  exception?: {values?: {value?: string}[]};
}

/** Sentry's `beforeSend`. It keeps only listed fields, so no request, breadcrumb or body is sent. */
export function scrubCrashEvent<Event extends CrashEvent>(event: Event): Event {
  const exceptions = event.exception?.values?.map(exception => ({
    ...exception,
    value: redactErrorText(exception.value ?? ''),
  }));
  return {
    ...pick(event, REPORTED_FIELDS),
    user: {id: event.user?.id},
    contexts: pick(event.contexts ?? {}, ['os', 'runtime']),
    exception: {values: exceptions},
  } as Event;
}
