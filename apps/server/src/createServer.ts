import 'reflect-metadata';
import { NestFactory } from '@nestjs/core';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { AppModule } from './app.module.ts';
import { addSecurityHeaders, httpAdapter } from './platform/http/fastify.ts';
import { serveOpenApi } from './platform/http/openApi.ts';
import { serveWebApp } from './platform/http/webApp.ts';
import { ServerLog } from './platform/log.ts';
import { PlatformModule } from './platform/platform.module.ts';
import type { Ports } from './platform/ports.ts';
import { Changes } from './platform/realtime/changes.ts';
import type { Settings } from './platform/settings.ts';

export type Server = NestFastifyApplication;

/** Opens and migrates the database. The caller then calls `listen`. */
export async function createServer(settings: Settings, ports: Ports): Promise<Server> {
  const log = new ServerLog(settings);
  const server = await NestFactory.create<Server>(
    { module: AppModule, imports: [PlatformModule.with(settings, ports, log)] },
    httpAdapter(settings, log),
    { logger: false, abortOnError: false },
  );
  server
    .getHttpAdapter()
    .getInstance()
    .addHook('onClose', () => server.get(Changes).flushPending());
  addSecurityHeaders(server, settings);
  serveOpenApi(server);
  if (settings.WEB_DIR) await serveWebApp(server, settings.WEB_DIR);
  return server;
}
