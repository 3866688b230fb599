import type {ErrorCode} from '../types/api';

type ClientErrorCode =
  | 'network_unavailable'
  | 'request_timeout'
  | 'unexpected_response'
  | 'storage_failed'
  | 'already_scanned'
  | 'not_on_pull_list'
  | 'shelf_list_ended'
  | 'unknown';

export type AppErrorCode = ErrorCode | ClientErrorCode;

type AppErrorDetails = {
  /** Set only if the Stackhand server itself answered. */
  httpStatus?: number;
  itemTitle?: string | null;
  cause?: unknown;
};

const RETRYABLE_CLIENT_CODES: AppErrorCode[] = [
  'network_unavailable',
  'request_timeout',
  'unexpected_response',
  'storage_failed',
  'unknown',
];

/** An error whose `code` selects the message that the user sees. */
export class AppError extends Error {
  readonly code: AppErrorCode;
  readonly details: AppErrorDetails;

  constructor(code: AppErrorCode, details: AppErrorDetails = {}) {
    super(code);
    this.code = code;
    this.details = details;
  }

  /** Whether the same action can succeed later without a change by the user. */
  get isRetryable(): boolean {
    const {httpStatus} = this.details;
    return httpStatus === undefined
      ? RETRYABLE_CLIENT_CODES.includes(this.code)
      : httpStatus === 429 || httpStatus >= 500;
  }

  get isUnauthorized(): boolean {
    return this.details.httpStatus === 401;
  }
}

export function convertToAppError(error: unknown): AppError {
  return error instanceof AppError
    ? error
    : new AppError('unknown', {cause: error});
}
