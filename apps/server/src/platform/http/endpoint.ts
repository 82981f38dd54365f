import {
  applyDecorators,
  createParamDecorator,
  HttpCode,
  RequestMapping,
  RequestMethod,
  SetMetadata,
} from '@nestjs/common';
import { RouteConfig } from '@nestjs/platform-fastify';
import { parseOrRefuse, type Route } from '@stepwell/domain';
import type { FastifyRequest } from 'fastify';

declare module 'fastify' {
  interface FastifyContextConfig {
    route?: Route;
  }
}

export const ROUTE = Symbol('Route');

/** Makes a method the handler of a route from the domain's tables. */
export function Serves(route: Route): MethodDecorator {
  return applyDecorators(
    RequestMapping({ method: RequestMethod[route.method], path: route.path }),
    HttpCode(route.reply ? 200 : 204),
    RouteConfig({ route }),
    SetMetadata(ROUTE, route),
  );
}

/** The request's `params`, `query` and `body`, checked against its route. */
export const Input = createParamDecorator((_: unknown, context) => {
  const request = context.switchToHttp().getRequest<FastifyRequest>();
  const { params, query, body } = request.routeOptions.config.route ?? {};
  return {
    params: params && parseOrRefuse(params, request.params),
    query: query && parseOrRefuse(query, request.query),
    body: body && parseOrRefuse(body, request.body ?? {}),
  };
});
