import { MAX_BODY_BYTES } from '@earthworks/shared';
import { Catch, HttpException, Inject, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import type { FastifyError, FastifyReply } from 'fastify';
import { LOG, stackOf, type Log } from '../log';
import { ApiError, notFound } from './api-error';

/** What Fastify and Nest refuse on their own, in the API's terms. Null for a fault of the server's. */
function asRefusal(error: unknown): ApiError | null {
  if (error instanceof ApiError) return error;
  if (!(error instanceof Error)) return null;
  const status = error instanceof HttpException ? error.getStatus() : (error as FastifyError).statusCode;
  if (status === undefined || status >= 500) return null;
  if (status === 403 || status === 404) return notFound('route or file');
  return status === 413
    ? new ApiError(413, { code: 'too_large', message: `The body is over ${MAX_BODY_BYTES / 2 ** 20} MB.` })
    : new ApiError(400, { code: 'bad_request', message: error.message });
}

function sendError(error: unknown, reply: FastifyReply, log: Log): void {
  const refusal = asRefusal(error);
  if (!refusal) log.error(stackOf(error));
  const { status, detail } =
    refusal ?? new ApiError(500, { code: 'internal', message: 'The server failed. Its log has the cause.' });
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  reply.removeHeader('content-disposition');
  void reply.status(status).type('application/json').send({ error: detail });
}

export type ErrorHandler = (error: unknown, request: unknown, reply: FastifyReply) => void;

/** For the errors that arise outside Nest. */
export const errorHandlerFor =
  (log: Log): ErrorHandler =>
  (error, _request, reply) =>
    sendError(error, reply, log);

@Catch()
export class ErrorFilter implements ExceptionFilter {
  constructor(@Inject(LOG) private readonly log: Log) {}

  catch(error: unknown, host: ArgumentsHost): void {
    sendError(error, host.switchToHttp().getResponse(), this.log);
  }
}
