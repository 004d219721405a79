import type {ApiFailure} from '@seamlane/contract';

export function isApiFailure(error: unknown): error is ApiFailure {
  return typeof error === 'object' && error !== null && 'status' in error && 'code' in error;
}
