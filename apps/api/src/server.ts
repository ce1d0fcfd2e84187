import 'reflect-metadata';
import { isIPv6, type AddressInfo } from 'node:net';
import { NestFactory } from '@nestjs/core';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { AppModule } from './app.module';
import type { Database } from './db/database';
import { createHttpAdapter } from './http/http-adapter';
import { messageOf, type Log } from './log';
import type { Settings } from './settings';

const SHUTDOWN_GRACE_MS = 5000;

interface RunningServer {
  url: string;
  /** Lets the requests under way finish first. */
  close(): Promise<void>;
}

async function listen(app: NestFastifyApplication, { HOST, PORT }: Settings): Promise<void> {
  try {
    await app.listen(PORT, HOST);
  } catch (cause) {
    const message =
      (cause as NodeJS.ErrnoException).code === 'EADDRINUSE'
        ? `Port ${PORT} is in use. Stop the program that has it, or set PORT to another.`
        : `HOST ${HOST} and PORT ${PORT} cannot be used: ${messageOf(cause)}`;
    throw new Error(message, { cause });
  }
}

export async function startHttpServer(settings: Settings, db: Database, log: Log): Promise<RunningServer> {
  const app = await NestFactory.create<NestFastifyApplication>(
    AppModule.using(settings, db, log),
    await createHttpAdapter(settings, log),
    { logger: false, bodyParser: false, abortOnError: false },
  );
  app.setGlobalPrefix('api');
  await app.init();
  await listen(app, settings);

  const server = app.getHttpServer();
  const host = isIPv6(settings.HOST) ? `[${settings.HOST}]` : settings.HOST;
  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    async close() {
      const impatience = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
      await app.close();
      clearTimeout(impatience);
    },
  };
}
