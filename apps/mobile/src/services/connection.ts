import { AppState } from 'react-native';
import type { Socket } from 'socket.io-client';
import { createStore } from 'zustand/vanilla';
import { SLEEPS_IN_BACKGROUND, watchNetwork } from './device/network';

const RETRY_MS = 3000;

interface ConnectionState {
  /** The device has some network. */
  network: boolean;
  /** The server answered the last request. */
  online: boolean;
  /** The socket is connected. */
  live: boolean;
}

interface Listeners {
  /** Launch, foreground and reconnect all end here. */
  catchUp: () => void;
  /** The socket has dropped, which may or may not mean that requests fail too. */
  probe: () => void;
  refused: (code: string) => void;
}

/** Keeps the socket open while the app is in front, and knows whether the server can be reached. */
export class Connection {
  readonly state = createStore<ConnectionState>(() => ({
    network: true,
    online: true,
    live: false,
  }));
  private retry?: ReturnType<typeof setTimeout>;
  private stops: (() => void)[] = [];

  constructor(
    private readonly socket: Socket,
    private readonly listeners: Listeners,
  ) {}

  start(serverUrl: string): void {
    this.socket
      .on('connect', () => {
        this.state.setState({ live: true, online: true });
        this.listeners.catchUp();
      })
      .on('disconnect', reason => {
        this.state.setState({ live: false });
        // The next handshake says why the server closed it.
        if (reason === 'io server disconnect') this.socket.connect();
      })
      .on('connect_error', error => this.onConnectError(error));

    const appState = AppState.addEventListener('change', status => {
      if (status === 'active') this.resume();
      if (status === 'background' && SLEEPS_IN_BACKGROUND) this.pause();
    });
    const stopWatching = watchNetwork(serverUrl, network => {
      if (network === this.state.getState().network) return;
      this.state.setState({ network, online: network });
      if (network) this.resume();
      else this.pause();
    });
    this.stops = [() => appState.remove(), stopWatching];
    this.resume();
  }

  stop(): void {
    for (const stop of this.stops) stop();
    this.socket.off();
    this.pause();
  }

  /** With the socket up, no reconnect would set `online` again, so a failure schedules a probe. */
  recordRequestResult(isAnswered: boolean): void {
    this.state.setState({ online: isAnswered });
    if (isAnswered || !this.socket.connected) return;
    clearTimeout(this.retry);
    this.retry = setTimeout(this.listeners.probe, RETRY_MS);
  }

  private resume(): void {
    this.socket.connect();
    this.listeners.catchUp();
  }

  private pause(): void {
    clearTimeout(this.retry);
    this.socket.disconnect();
  }

  private onConnectError({ message, data }: Error & { data?: { code: string } }): void {
    if (message === 'unauthorized' && data) return this.listeners.refused(data.code);
    this.listeners.probe();
    // Socket.IO retries a failed transport by itself, but not a handshake that the server turned away.
    if (!this.socket.active) this.retry = setTimeout(() => this.socket.connect(), RETRY_MS);
  }
}
