import { errorCodeValues, type ErrorCode, type Problem } from '@duvak/api-types';

/** `network_error` means that no response arrived. */
export type ApiErrorCode = ErrorCode | 'network_error';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    /** The HTTP status, or 0 if no response arrived. */
    readonly status: number,
    readonly problem?: Problem,
  ) {
    super(`API request failed: status=${status}, code=${code}`);
    this.name = 'ApiError';
  }

  /** True if the same request can succeed later. */
  get isTransient() {
    return this.status === 0 || this.status >= 500;
  }
}

export function createNetworkError() {
  return new ApiError('network_error', 0);
}

/** Converts an error response, which comes from a proxy if `body` is not a Problem. */
export function createResponseError(status: number, body: unknown) {
  if (isProblem(body)) return new ApiError(body.code, status, body);
  if (status === 413) return new ApiError('body_too_large', status);
  return new ApiError(status >= 500 ? 'service_unavailable' : 'internal_error', status);
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

function isProblem(body: unknown): body is Problem {
  const code = (body as Partial<Problem> | null | undefined)?.code;
  return code !== undefined && errorCodeValues.includes(code);
}
