import type { FastifyRequest } from 'fastify';
import type { Settings } from '../settings';

/** The address that people reach the server at, if it is known. `Host` is whatever the caller chose to send. */
export function publicUrlOf({ PUBLIC_URL }: Settings, request: FastifyRequest): string | null {
  if (PUBLIC_URL) return PUBLIC_URL;
  const { ips = [], headers, protocol, host } = request;
  // Fastify takes `host` and further `ips` from the forwarded headers only when the sender is a trusted proxy.
  const isForwarded = Boolean(headers['x-forwarded-host']) && (ips.length > 1 || host !== headers.host);
  const url = `${protocol}://${host}`;
  return isForwarded && /^https?$/.test(protocol) && URL.canParse(url) ? new URL(url).origin : null;
}
