import { randomUUID } from 'node:crypto';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import { Problem } from '@stepwell/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import helmet from 'helmet';
import type { ServerLog } from '../log.ts';
import type { Settings } from '../settings.ts';
import { sendProblem } from './problem.filter.ts';

const BODY_LIMIT_BYTES = 1024 * 1024;
const UPLOAD_WITHIN_MS = 60_000;

export function httpAdapter(settings: Settings, log: ServerLog): FastifyAdapter {
  const adapter = new FastifyAdapter({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: UPLOAD_WITHIN_MS,
    trustProxy: settings.TRUSTED_PROXIES,
    genReqId: () => randomUUID(),
    // The router refuses these before any filter can.
    frameworkErrors: (_error: Error, _request: FastifyRequest, reply: FastifyReply) =>
      sendProblem(reply, new Problem(400, 'invalid', 'This address is malformed or too long.')),
  });
  adapter
    .getInstance()
    .addHook('onRequest', (request, reply, done) => {
      // A phone's HTTP cache lies outside its encrypted store.
      reply.header('cache-control', 'no-store').header('x-request-id', request.id);
      done();
    })
    .addHook('preSerialization', (request, reply, payload, done) => {
      const schema = reply.statusCode < 300 ? request.routeOptions.config.route?.reply : undefined;
      done(null, schema ? schema.parse(payload) : payload);
    })
    .addHook('onResponse', ({ id, method, routeOptions }, { statusCode, elapsedTime }, done) => {
      // The route's pattern, since the address itself can hold a date or a search.
      log.lines.info({
        requestId: id,
        method,
        route: routeOptions.url,
        status: statusCode,
        ms: Math.round(elapsedTime),
      });
      done();
    })
    .addHook('onListen', function (done) {
      log.lines.info(`Stepwell is listening on ${this.listeningOrigin}`);
      done();
    });
  return adapter;
}

export function addSecurityHeaders(server: NestFastifyApplication, { PUBLIC_URL }: Settings): void {
  // Built once here: @fastify/helmet would parse these options again on every request.
  const setHeaders = helmet({
    frameguard: { action: 'deny' },
    contentSecurityPolicy: {
      directives: {
        baseUri: ["'none'"],
        fontSrc: ["'self'"],
        // React Native's web build writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        frameAncestors: ["'none'"],
        upgradeInsecureRequests: PUBLIC_URL?.startsWith('https:') ? [] : null,
      },
    },
  });
  server
    .getHttpAdapter()
    .getInstance()
    .addHook('onRequest', (request, reply, done) =>
      setHeaders(request.raw, reply.raw, () => done()),
    );
}
