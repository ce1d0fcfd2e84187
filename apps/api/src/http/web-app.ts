import { existsSync } from 'node:fs';
import { extname, join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import type { ErrorHandler } from './error-filter';

export const hasWebApp = (folder: string): boolean => existsSync(join(folder, 'index.html'));

// The build puts a content hash in these names. Anything else, above all the service worker, must be asked for anew.
const HASHED = /[.-][\da-f]{32}(@\dx)?\.\w+$/;

export async function serveWebApp(
  fastify: FastifyInstance,
  folder: string,
  errorHandler: ErrorHandler,
): Promise<void> {
  await fastify.register(fastifyStatic, { root: folder, serve: false, preCompressed: true });

  fastify.get<{ Params: { '*': string } }>('/*', { errorHandler }, (request, reply) => {
    const path = request.params['*'];
    if (/^api(\/|$)/.test(path)) return reply.callNotFound();
    // A path without an extension is one of the app's own screens.
    const file = extname(path) === '' ? 'index.html' : path;
    return HASHED.test(file)
      ? reply.sendFile(file, { maxAge: '1y', immutable: true })
      : reply.header('cache-control', 'no-cache').sendFile(file, { cacheControl: false });
  });
}
