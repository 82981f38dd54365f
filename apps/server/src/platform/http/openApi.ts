import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { kindOf, LOG_TYPES, ProblemDocument, Role } from '@stepwell/domain';
import { z } from 'zod';
import { version } from '../../../package.json';
import type { Audience } from '../access/actor.ts';
import { type MountedRoute, mountedRoutes } from './mountedRoutes.ts';

function jsonSchema(schema: z.ZodType, io: 'input' | 'output'): z.core.JSONSchema.BaseSchema {
  return z.toJSONSchema(schema, { io, unrepresentable: 'any' });
}

function parameters(schema: z.ZodObject | undefined, place: 'path' | 'query'): object[] {
  const { properties = {}, required = [] } = schema ? jsonSchema(schema, 'input') : {};
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: property,
  }));
}

/** A token of any one of the roles will do. */
function security(audiences: Audience[]): object[] {
  if (audiences.includes('anyone')) return [];
  const roles = audiences.includes('signedIn') ? Role.options : audiences;
  return roles.map(role => ({ token: [role] }));
}

function operation({
  summary,
  topic,
  audiences,
  params,
  query,
  body,
  reply,
}: MountedRoute): object {
  const success = reply
    ? {
        200: {
          description: 'Done',
          content: { 'application/json': { schema: jsonSchema(reply, 'output') } },
        },
      }
    : { 204: { description: 'Done' } };
  const refusal = {
    description: 'Refused',
    content: { 'application/problem+json': { schema: { $ref: '#/components/schemas/Problem' } } },
  };
  return {
    summary,
    tags: [topic],
    security: security(audiences),
    parameters: [...parameters(params, 'path'), ...parameters(query, 'query')],
    requestBody: body && {
      required: true,
      content: { 'application/json': { schema: jsonSchema(body, 'input') } },
    },
    responses: { ...success, default: refusal },
  };
}

function documentOf(routes: MountedRoute[]): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const route of routes) {
    (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {})[route.method.toLowerCase()] =
      operation(route);
  }
  const logs = Object.fromEntries(
    LOG_TYPES.map(type => [`${type}Log`, jsonSchema(kindOf(type).fields, 'input')]),
  );
  return {
    openapi: '3.1.0',
    info: { title: 'Stepwell', version },
    paths,
    components: {
      securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      schemas: { Problem: jsonSchema(ProblemDocument, 'input'), ...logs },
    },
  };
}

/** Describes the routes that the server really mounts. */
export function serveOpenApi(server: NestFastifyApplication): void {
  let document: object | undefined;
  server
    .getHttpAdapter()
    .getInstance()
    .get('/openapi.json', () => (document ??= documentOf(mountedRoutes(server))));
}
