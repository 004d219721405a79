import * as z from 'zod';
import type {ErrorCode} from '../i18n/sharedTexts';
import type {TextValues} from '../i18n/texts';

export interface CodedError {
  code: ErrorCode;
  values?: TextValues;
}

/** Reports a translatable issue from a zod `transform` or `superRefine` callback. */
export function addIssue(
  context: Pick<z.RefinementCtx, 'addIssue'>,
  {path, ...error}: CodedError & {path?: PropertyKey[]},
) {
  context.addIssue({code: 'custom', path, params: error});
  return z.NEVER;
}

function describeLowerBound(origin: string, minimum: number): CodedError {
  if (origin === 'string') {
    return minimum === 1 ? {code: 'required'} : {code: 'text_too_short', values: {minimum}};
  }
  return {code: origin === 'array' ? 'too_few_items' : 'number_too_small', values: {minimum}};
}

function describeUpperBound(origin: string, maximum: number): CodedError {
  if (origin === 'string') {
    return {code: 'text_too_long', values: {maximum}};
  }
  return {code: origin === 'array' ? 'too_many_items' : 'number_too_large', values: {maximum}};
}

/** Maps a zod issue to an error code. A finalized `issue` must be parsed with `reportInput`. */
export function describeIssue(issue: z.core.$ZodRawIssue | z.core.$ZodIssue): CodedError {
  if (issue.code === 'custom' && issue.params) {
    return issue.params as CodedError;
  }
  if (issue.code === 'too_small') {
    return describeLowerBound(issue.origin, Number(issue.minimum));
  }
  if (issue.code === 'too_big') {
    return describeUpperBound(issue.origin, Number(issue.maximum));
  }
  const isMissing = issue.input === undefined || issue.input === null || issue.input === '';
  return {code: isMissing ? 'required' : 'invalid_value'};
}
