import { isAxiosError, isCancel } from 'axios';

import type { ErrorCode, ErrorResponse } from './generated';

/** The server's codes, plus the failures that have no response body. */
export type ApiErrorCode =
  ErrorCode | 'network_error' | 'cancelled' | 'queue_full' | 'unknown_error';

type ApiErrorDetails = Omit<ErrorResponse, 'code'> & { code: ApiErrorCode; status?: number };

const GATEWAY_STATUSES = [502, 503, 504];
const CODES_BY_STATUS: Record<number, ApiErrorCode> = {
  401: 'unauthorized',
  413: 'payload_too_large',
  429: 'rate_limited',
};

/** The rejection value of every API call. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  readonly status: number | null;
  /** Technical messages by field name. */
  readonly fields: Record<string, string>;
  readonly retryAfterSeconds: number | null;
  readonly remainingAttempts: number | null;

  constructor(details: ApiErrorDetails) {
    super(details.message);
    this.code = details.code;
    this.status = details.status ?? null;
    this.fields = details.fields ?? {};
    this.retryAfterSeconds = details.retryAfterSeconds ?? null;
    this.remainingAttempts = details.remainingAttempts ?? null;
  }
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (isCancel(error)) {
    return new ApiError({ code: 'cancelled', message: 'The request was aborted.' });
  }
  if (!isAxiosError<ErrorResponse | undefined>(error)) {
    return new ApiError({ code: 'unknown_error', message: String(error) });
  }
  if (!error.response) {
    return new ApiError({ code: 'network_error', message: error.message });
  }
  const { status, data } = error.response;
  if (data?.code) {
    return new ApiError({ ...data, status });
  }
  // A body that is not an ErrorResponse comes from a proxy in front of the server.
  const code = GATEWAY_STATUSES.includes(status) ? 'network_error' : CODES_BY_STATUS[status];
  return new ApiError({ code: code ?? 'unknown_error', message: error.message, status });
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

export function isRetryable({ code, status }: ApiError): boolean {
  return code === 'network_error' || status === 429 || (status !== null && status >= 500);
}
