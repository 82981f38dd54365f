export const SLEEPS_IN_BACKGROUND: boolean = false;

export function watchNetwork(
  _serverUrl: string,
  listener: (connected: boolean) => void,
): () => void {
  const watching = new AbortController();
  for (const event of ['online', 'offline'])
    addEventListener(event, () => listener(navigator.onLine), { signal: watching.signal });
  return () => watching.abort();
}
