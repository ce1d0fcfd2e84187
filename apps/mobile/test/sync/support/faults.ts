import { reply } from './servers';
import type { Interceptor } from './test-phone';

const apiError = (code: string) => ({ error: { code, message: code } });

export const FAULTS = {
  none: (_, forward) => forward(),
  lostRequest: async () => {
    throw new Error('Network Error');
  },
  lostReply: async (_, forward) => {
    await forward();
    throw new Error('timeout');
  },
  duplicate: async (_, forward) => {
    await forward();
    return forward();
  },
  cutOff: async (_, forward) => {
    const response = await forward();
    return { ...response, data: response.data.slice(0, -5) };
  },
  logInPage: async (config) =>
    reply(config, 200, '<html><body>Accept the terms to use this Wi-Fi</body></html>'),
  /** A cache that answers with a valid reply to some other request. */
  wrongReply: async (config) => reply(config, 200, { results: [] }),
  serverFault: async (config) => reply(config, 502, 'Bad Gateway'),
  unauthorized: async (config) => reply(config, 401, apiError('unauthorized')),
  unprocessable: async (config) => reply(config, 422, apiError('invalid')),
} satisfies Record<string, Interceptor>;
