import { Problem, type Transport } from '@stepwell/domain';

// Android's HTTP client would otherwise wait for ever.
const TIMEOUT_MS = 20_000;

export function createUnreachableProblem(): Problem {
  return new Problem(0, 'unreachable', 'You’re offline. Check your connection and try again.');
}

export function isUnreachable(error: unknown): boolean {
  return error instanceof Problem && error.code === 'unreachable';
}

export function isNotFound(error: unknown): boolean {
  return error instanceof Problem && error.status === 404;
}

/** A sentence about any failure that is fit to show. */
export function messageOf(error: unknown): string {
  return error instanceof Problem ? error.message : 'Something went wrong. Try again.';
}

export function httpTransport(serverUrl: string): Transport {
  return async ({ url, ...request }) => {
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
    try {
      const response = await fetch(serverUrl + url, { ...request, signal: timeout.signal });
      const isJson = response.headers.get('content-type')?.includes('json');
      // A Wi-Fi sign-in page answers 200 to anything.
      if (response.status === 200 && !isJson) throw new Error('Not the Stepwell server');
      return {
        status: response.status,
        json: isJson ? ((await response.json()) as unknown) : undefined,
      };
    } catch {
      throw createUnreachableProblem();
    } finally {
      clearTimeout(timer);
    }
  };
}
