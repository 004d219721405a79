import * as z from 'zod';
import {sharedTexts, type ErrorCode} from '../i18n/sharedTexts';
import {textValuesSchema} from '../i18n/texts';

const codedErrorSchema = z.object({
  code: z.enum(Object.keys(sharedTexts.errors) as ErrorCode[]),
  values: textValuesSchema.optional(),
  message: z.string().optional().describe('The English text of the code'),
});

const fieldErrorSchema = codedErrorSchema.extend({
  path: z.string().describe('The dotted path of the field, such as priceTiers.0.unitPrice'),
});
export type FieldError = z.infer<typeof fieldErrorSchema>;

export const errorResponseSchema = z.object({
  error: codedErrorSchema.extend({fields: z.array(fieldErrorSchema).optional()}),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

/** A failed call as clients see it. `status` is 0 when no response arrived. */
export type ApiFailure = ErrorResponse['error'] & {status: number};

/** For responses without a readable error body: a proxy's own error page, or a failed download. */
const CODES_BY_STATUS: Record<number, ErrorCode> = {
  0: 'server_unreachable',
  404: 'not_found',
  413: 'payload_too_large',
  502: 'server_unreachable',
  503: 'server_unreachable',
  504: 'server_unreachable',
};

/** Converts an HTTP error response, or the absence of one, to an `ApiFailure`. */
export function parseApiFailure(response: {status: number; data: unknown} | undefined): ApiFailure {
  const status = response?.status ?? 0;
  const parsed = errorResponseSchema.safeParse(response?.data);
  if (parsed.success) {
    return {status, ...parsed.data.error};
  }
  return {status, code: CODES_BY_STATUS[status] ?? 'internal_error'};
}

/** Distinguishes a failure that the same request may get past later from a refusal. */
export function isRetryable({status}: ApiFailure): boolean {
  return status === 0 || status === 408 || status === 429 || status >= 500;
}
