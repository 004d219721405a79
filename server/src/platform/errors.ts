import {
  describeIssue,
  sharedTexts,
  type ApiFailure,
  type ErrorCode,
  type FieldError,
  type TextValues,
} from '@seamlane/contract';
import type {Logger} from 'pino';
import type * as z from 'zod';
import {translateError} from './translator';

const MAX_REPORTED_FIELDS = 100;

/** A refusal that the caller is told about. The contract maps its code to an HTTP status. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly values?: TextValues,
    readonly fields?: FieldError[],
  ) {
    super(code);
  }
}

/** Returns a 422 error that a form displays beside the field at the dotted `path`. */
export function createFieldError(path: string, code: ErrorCode, values?: TextValues): ApiError {
  return new ApiError('validation_failed', undefined, [{path, code, values}]);
}

/** Returns `record`, or throws a 404 error when it is absent. */
export function requireFound<Value>(record: Value | null | undefined): Value {
  if (record === undefined || record === null) {
    throw new ApiError('not_found');
  }
  return record;
}

/** Parses `input`, or throws a 422 error that names each invalid field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input, {reportInput: true});
  if (!result.success) {
    const fields = result.error.issues
      .slice(0, MAX_REPORTED_FIELDS)
      .map(issue => ({path: issue.path.join('.'), ...describeIssue(issue)}));
    throw new ApiError('validation_failed', undefined, fields);
  }
  return result.data;
}

/** Converts a thrown value to what the caller receives, and logs it unless it is an `ApiError`. */
export function reportFailure(
  logger: Logger,
  error: unknown,
  origin: {operation: string; userId?: string},
): ApiFailure {
  if (!(error instanceof ApiError)) {
    logger.error({err: error, ...origin}, 'Request failed');
  }
  const {code, values, fields} = error instanceof ApiError ? error : new ApiError('internal_error');
  return {
    status: sharedTexts.errors[code].status,
    code,
    values,
    message: translateError('en', {code, values}),
    fields: fields?.map(field => ({...field, message: translateError('en', field)})),
  };
}
