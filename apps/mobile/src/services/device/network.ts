import NetInfo from '@react-native-community/netinfo';

/** Phones pause an app's timers, and its socket would only time out. */
export const SLEEPS_IN_BACKGROUND: boolean = true;

/** A hint only: whether the server can be reached is decided by the requests themselves. */
export function watchNetwork(
  serverUrl: string,
  listener: (connected: boolean) => void,
): () => void {
  // Left alone, NetInfo probes a Google address.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityTest: ({ ok }) => Promise.resolve(ok),
    useNativeReachability: false,
  });
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
