import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import staticFiles from '@fastify/static';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';

/** Every address under /app/ gets the same page, so that a screen's address survives a reload. */
export async function serveWebApp(server: NestFastifyApplication, folder: string): Promise<void> {
  const page = await readFile(resolve(folder, 'index.html'));
  // An asset's name carries its hash.
  await server.register(staticFiles, {
    root: resolve(folder, 'assets'),
    prefix: '/app/assets/',
    immutable: true,
    maxAge: '1y',
  });
  const fastify = server.getHttpAdapter().getInstance();
  for (const path of ['/', '/app']) fastify.get(path, (_, reply) => reply.redirect('/app/'));
  fastify.get('/app/*', (_, reply) => reply.type('text/html; charset=utf-8').send(page));
}
