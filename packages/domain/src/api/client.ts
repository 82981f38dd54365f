import { Problem, ProblemDocument } from './problem.ts';
import type { Reply, Route, SentArgs } from './route.ts';

export interface HttpRequest {
  method: Route['method'];
  url: string;
  headers: Record<string, string>;
  body?: string;
}

export type Transport = (request: HttpRequest) => Promise<{ status: number; json: unknown }>;
export type Api = <R extends Route>(route: R, ...sent: SentArgs<R>) => Promise<Reply<R>>;

type Values = Record<string, string | number | boolean | null | undefined>;

interface Parts {
  params?: Values;
  query?: Values;
  body?: unknown;
}

export function urlOf(route: Route, sent: object = {}): string {
  const { params = {}, query = {} } = sent as Parts;
  const path = route.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined || value === null ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}

/** A typed caller of routes. A refusal rejects with its `Problem`. */
export function createApi(transport: Transport, token?: string): Api {
  return async <R extends Route>(route: R, ...[sent]: SentArgs<R>) => {
    const { body } = (sent ?? {}) as Parts;
    const { status, json } = await transport({
      method: route.method,
      url: urlOf(route, sent),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    if (status < 300) return json as Reply<R>;
    const { data: problem } = ProblemDocument.safeParse(json);
    // Anything else came from a proxy, whose 401 must not sign anyone out.
    throw problem
      ? Problem.from(problem)
      : new Problem(502, 'unavailable', 'The clinic’s server is not answering. Try again shortly.');
  };
}
