import type { INestApplication } from '@nestjs/common';
import { DiscoveryService, MetadataScanner, Reflector } from '@nestjs/core';
import type { Route } from '@stepwell/domain';
import { ACCESS, type Audience } from '../access/actor.ts';
import { ROUTE } from './endpoint.ts';

export type MountedRoute = Route & { audiences: Audience[] };

/** What the controllers declare with `@Serves` and `@Access`. */
export function mountedRoutes(server: INestApplication): MountedRoute[] {
  const [scanner, reflector] = [server.get(MetadataScanner), server.get(Reflector)];
  return server
    .get(DiscoveryService)
    .getControllers()
    .map(({ instance }) => Object.getPrototypeOf(instance) as Record<string, () => unknown>)
    .flatMap(methods => scanner.getAllMethodNames(methods).flatMap(name => methods[name] ?? []))
    .flatMap(handler => {
      const route = reflector.get<Route | undefined>(ROUTE, handler);
      const audiences = reflector.get<Audience[] | undefined>(ACCESS, handler) ?? [];
      return route ? { ...route, audiences } : [];
    });
}
