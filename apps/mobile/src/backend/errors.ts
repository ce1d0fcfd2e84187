import type { ErrorDetail } from '@earthworks/shared';

/** No valid answer: unreachable, too slow, a server fault, or a reply from something else. */
export class NetworkError extends Error {
  override name = 'NetworkError';
}

/** The server answered, and said no. */
export class ApiError extends Error {
  override name = 'ApiError';
  readonly status: number;
  readonly detail: ErrorDetail;

  constructor(status: number, detail: ErrorDetail) {
    super(detail.message);
    this.status = status;
    this.detail = detail;
  }
}

/** The server itself failed. It is retried like any missing answer, but the connection is not to blame. */
export class ServerFault extends NetworkError {
  override name = 'ServerFault';
  readonly code: string;

  constructor({ code, message }: ErrorDetail) {
    super(message);
    this.code = code;
  }
}

/** The server answered with something that only a later release of the app can read. */
export class AppTooOld extends Error {
  override name = 'AppTooOld';
}
