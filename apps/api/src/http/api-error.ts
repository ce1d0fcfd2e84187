import type { ErrorDetail } from '@earthworks/shared';

export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly detail: ErrorDetail,
  ) {
    super(detail.message);
  }
}

export const notFound = (what: string): ApiError =>
  new ApiError(404, { code: 'not_found', message: `There is no such ${what}.` });

export const forbidden = (message: string): ApiError => new ApiError(403, { code: 'forbidden', message });

export const conflict = (code: string, message: string, field?: string): ApiError =>
  new ApiError(409, { code, message, field });
