import type { z } from 'zod';

/** One call of the API. The server's handler, the client and the OpenAPI document all read it. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  /** The subject that it reads or changes. After a change, the app refetches that topic's reads. */
  topic: string;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Without one the route answers 204. Fields that it does not name never leave the server. */
  reply?: z.ZodType;
}

type Part = 'params' | 'query' | 'body';

/** What a caller gives. */
export type Sent<R extends Route> = { [P in keyof R & Part]: z.input<R[P]> };
/** What a handler gets, checked and with defaults filled in. */
export type Received<R extends Route> = { [P in keyof R & Part]: z.output<R[P]> };
export type Reply<R extends Route> = R extends { reply: z.ZodType }
  ? z.output<R['reply']>
  : undefined;
/** A route without parameters, query or body takes no argument. */
export type SentArgs<R extends Route> = [keyof R & Part] extends [never]
  ? [sent?: Sent<R>]
  : [sent: Sent<R>];
