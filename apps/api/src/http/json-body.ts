import type { FastifyInstance, FastifyRequest } from 'fastify';
import { messageOf } from '../log';
import { ApiError } from './api-error';

const MAX_DEPTH = 32;
const utf8 = new TextDecoder('utf-8', { fatal: true });

const notJson = (message: string): ApiError => new ApiError(400, { code: 'not_json', message });

function isDeeperThan(levels: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return levels === 0 || Object.values(value).some((inner) => isDeeperThan(levels - 1, inner));
}

function parseJson(bytes: Buffer): unknown {
  try {
    return JSON.parse(utf8.decode(bytes));
  } catch (error) {
    throw notJson(`The body is not valid JSON: ${messageOf(error)}`);
  }
}

function readBody(request: FastifyRequest, bytes: Buffer): unknown {
  // Clients label a missing body in all sorts of ways.
  if (bytes.length === 0) return undefined;
  // Insisting on the type also stops another site's page from posting here.
  if (!/^application\/json\s*(;|$)/i.test(request.headers['content-type'] ?? '')) {
    throw notJson('Send the body as JSON, with Content-Type: application/json.');
  }
  const body = parseJson(bytes);
  if (!isDeeperThan(MAX_DEPTH, body)) return body;
  throw new ApiError(422, { code: 'too_deep', message: `The body is nested over ${MAX_DEPTH} levels deep.` });
}

export function acceptOnlyJson(fastify: FastifyInstance): void {
  fastify.removeAllContentTypeParsers();
  fastify.addContentTypeParser(
    '*',
    { parseAs: 'buffer' },
    (request: FastifyRequest, bytes: Buffer) => new Promise((resolve) => resolve(readBody(request, bytes))),
  );
}
