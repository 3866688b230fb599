import type {ErrorCode, ErrorResponse} from '../../src/types/api';

export class HttpError extends Error {
  readonly body: ErrorResponse;

  constructor(
    readonly status: number,
    code: ErrorCode,
    itemTitle?: string,
  ) {
    super(`HTTP ${status}: ${code}`);
    this.body = {code, message: code, itemTitle};
  }
}
