import { COMPANY_HEADER, errorBodySchema } from '@earthworks/shared';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { z } from 'zod';
import type { BackendOptions } from './backend';
import { ApiError, AppTooOld, NetworkError, ServerFault } from './errors';

// Otherwise zod tries `eval`, which the web build's content security policy reports as a violation.
z.config({ jitless: true });

export const TIMEOUT_MS = 20_000;
const CSV_TIMEOUT_MS = 5 * 60_000;
const BYTE_ORDER_MARK = '\uFEFF';

interface HttpClient {
  json: <T>(schema: z.ZodType<T>, request: AxiosRequestConfig) => Promise<T>;
  noContent: (request: AxiosRequestConfig) => Promise<void>;
  csv: (url: string, params: object) => Promise<string>;
}

export const invalidReply = (cause?: unknown): NetworkError =>
  new NetworkError('The reply is not from this server, or is incomplete.', { cause });

function failureOf({ status, data }: AxiosResponse): ApiError | NetworkError {
  const body = errorBodySchema.safeParse(data);
  if (body.success)
    return status < 500 ? new ApiError(status, body.data.error) : new ServerFault(body.data.error);
  // A proxy with a lower limit than the server's answers with a page of its own.
  if (status === 413)
    return new ApiError(status, { code: 'too_large', message: 'The request is too large.' });
  const message = `The server answered with status ${status}.`;
  // A proxy answers for a server that is down, so there is signal.
  return status >= 500 ? new ServerFault({ code: 'internal', message }) : new NetworkError(message);
}

export function createHttpClient({ serverUrl, getToken, companyId, onApiError }: BackendOptions): HttpClient {
  const http = axios.create({ baseURL: `${serverUrl}/api`, timeout: TIMEOUT_MS, validateStatus: null });
  http.interceptors.request.use((request) => {
    const token = getToken();
    if (token) request.headers.Authorization = `Bearer ${token}`;
    if (companyId) request.headers[COMPANY_HEADER] = companyId;
    return request;
  });

  async function send(request: AxiosRequestConfig): Promise<AxiosResponse<unknown>> {
    const response = await http.request(request).catch((error: Error) => {
      // No cause is attached, because axios's error holds the token.
      throw new NetworkError(error.message);
    });
    if (response.status < 300) return response;
    const failure = failureOf(response);
    if (failure instanceof ApiError) onApiError?.(failure);
    throw failure;
  }

  return {
    async json(schema, request) {
      const reply = schema.safeParse((await send(request)).data);
      if (reply.success) return reply.data;
      // A log-in page or a cut-off body fails at the top. This reply has the right outline and strange contents.
      const isFromLaterRelease = reply.error.issues.every(({ path }) => path.length > 1);
      throw isFromLaterRelease ? new AppTooOld() : invalidReply(reply.error);
    },
    async noContent(request) {
      if ((await send(request)).status !== 204) throw invalidReply();
    },
    async csv(url, params) {
      const { headers, data } = await send({
        url,
        params: { ...params, format: 'csv' },
        timeout: CSV_TIMEOUT_MS,
      });
      if (!String(headers['content-type']).startsWith('text/csv')) throw invalidReply();
      // Some platforms drop the mark as they decode the text, and some keep it.
      return BYTE_ORDER_MARK + String(data).replace(/^\uFEFF/, '');
    },
  };
}
