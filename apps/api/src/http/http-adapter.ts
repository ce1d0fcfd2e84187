import { MAX_BODY_BYTES } from '@earthworks/shared';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import type { FastifyInstance } from 'fastify';
import type { Log } from '../log';
import type { Settings } from '../settings';
import { errorHandlerFor } from './error-filter';
import { acceptOnlyJson } from './json-body';
import { hasWebApp, serveWebApp } from './web-app';

// No upgrade-insecure-requests: a crew may reach the server over plain HTTP on its own network.
const CONTENT_POLICY = {
  defaultSrc: ["'self'"],
  // react-native-web writes its style sheet into the page.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:', 'blob:'],
  fontSrc: ["'self'", 'data:'],
  objectSrc: ["'none'"],
  baseUri: ["'self'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

/** Logs the route's pattern, so nothing that a client sent in its path, query or body is kept. */
function logRequests(fastify: FastifyInstance, log: Log): void {
  fastify.addHook('onResponse', async ({ ip, method, routeOptions }, { statusCode, elapsedTime }) => {
    const route = routeOptions.url ?? '-';
    log.info(
      `${new Date().toISOString()} ${ip} ${method} ${route} ${statusCode} ${Math.round(elapsedTime)}ms`,
    );
  });
}

export async function createHttpAdapter(settings: Settings, log: Log): Promise<FastifyAdapter> {
  const adapter = new FastifyAdapter({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 120_000,
    trustProxy: settings.TRUST_PROXY.length > 0 && settings.TRUST_PROXY,
    frameworkErrors: errorHandlerFor(log),
  });
  const fastify = adapter.getInstance<FastifyInstance>();
  acceptOnlyJson(fastify);
  logRequests(fastify, log);
  fastify.addHook('onRequest', async ({ url }, reply) => {
    if (url.startsWith('/api/')) reply.header('cache-control', 'no-store');
  });
  await fastify.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    strictTransportSecurity: { includeSubDomains: false },
  });
  // Replies are mostly ids, which a higher level makes little smaller. With room for a whole page of
  // an export, that is compressed in one go while the next is made.
  await fastify.register(compress, {
    globalDecompression: false,
    zlibOptions: { level: 1, chunkSize: 128 * 1024 },
  });
  if (settings.CORS_ORIGINS.length > 0) {
    adapter.enableCors({
      origin: settings.CORS_ORIGINS,
      methods: ['GET', 'POST', 'PATCH', 'DELETE'],
      exposedHeaders: ['content-disposition'],
    });
  }
  if (hasWebApp(settings.WEB_DIR)) await serveWebApp(fastify, settings.WEB_DIR, errorHandlerFor(log));
  return adapter;
}
