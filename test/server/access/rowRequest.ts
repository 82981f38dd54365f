import type { HttpRequest, Route } from '@stepwell/domain';
import { Sessions } from '@stepwell/server';
import type { ClinicDriver, Person } from '../../support/clinicDriver.ts';

/** One route's entry in an access table. `params` and `body` may be functions of the fixture. */
export interface AccessRow {
  allow: string[];
  /** Defaults to the owner's id as `:id`. */
  params?: unknown;
  query?: string;
  body?: unknown;
}

interface Fixture {
  clinic: ClinicDriver;
  caller?: Person;
  owner?: Person;
}

export async function buildRowRequest(
  route: string,
  row: AccessRow,
  fixture: Fixture,
): Promise<HttpRequest> {
  const { clinic, caller, owner } = fixture;
  const resolvePart = (part: unknown): unknown =>
    typeof part === 'function' ? part(fixture) : part;
  const [method, path] = route.split(' ') as [Route['method'], string];
  const params = (await resolvePart(row.params ?? { id: owner?.id })) as Record<string, string>;
  const body = JSON.stringify(await resolvePart(row.body));
  // A new token for each request, because some routes revoke theirs.
  const token = caller && (await clinic.server.get(Sessions).start(clinic.db, caller));
  return {
    method,
    body,
    url: path.replace(/:(\w+)/g, (_, name: string) => String(params[name])) + (row.query ?? ''),
    headers: {
      ...(body && { 'content-type': 'application/json' }),
      ...(token && { authorization: `Bearer ${token}` }),
    },
  };
}
