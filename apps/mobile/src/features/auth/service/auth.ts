import { type Account, type Api, authRoutes, createApi } from '@stepwell/domain';
import { createStore } from 'zustand/vanilla';
import type { Ports } from '../../../config/portTypes.ts';
import type { Feature } from '../../../navigation/index.ts';
import { forgetAddress } from '../../../services/device/address';
import type { KeyValueStore } from '../../../services/device/vault.types.ts';
import { httpTransport } from '../../../services/http.ts';
import { lastAccount, OwnerStorage, rememberAccount } from '../../../services/ownerStorage.ts';
import { Session } from '../../../services/session.ts';

interface AuthState {
  session?: Session;
  /** Why the last sign-in ended, if the person did not end it. */
  ended?: 'expired' | 'deleted';
}

/** Starts and ends sign-ins, and decides what stays on the device after one. */
export class Auth {
  readonly state = createStore<AuthState>(() => ({}));
  private readonly api: Api;

  private constructor(
    private readonly ports: Ports,
    private readonly store: KeyValueStore,
    private readonly features: readonly Feature[],
  ) {
    this.api = createApi(httpTransport(ports.serverUrl));
  }

  /** Needs no network, so the app opens on local data. */
  static async restore(ports: Ports, features: readonly Feature[]): Promise<Auth> {
    const auth = new Auth(ports, await ports.vault.open(), features);
    const token = await ports.vault.readToken();
    const account = auth.lastAccount();
    if (token && account) auth.begin(account, token);
    return auth;
  }

  lastAccount(): Account | undefined {
    return lastAccount(this.store);
  }

  requestCode(email: string): Promise<void> {
    return this.api(authRoutes.requestCode, { body: { email } });
  }

  async signIn(email: string, code: string): Promise<void> {
    const { token, ...account } = await this.api(authRoutes.verifyCode, { body: { email, code } });
    const previous = this.lastAccount();
    if (previous && previous.userId !== account.userId) await this.forget(previous);
    rememberAccount(this.store, account);
    await this.ports.vault.writeToken(token);
    this.begin(account, token);
  }

  /** Unsent records stay, for when their owner signs in again. */
  async signOut(): Promise<void> {
    const session = await this.end();
    if (!session) return;
    // Offline, the token is only forgotten, and lapses by itself.
    void session.api(authRoutes.signOut).catch(() => undefined);
    await this.forget(session.account);
  }

  /** Wipes everything, unsent records too. */
  async accountDeleted(): Promise<void> {
    const session = await this.end('deleted');
    if (!session) return;
    new OwnerStorage(this.store, session.account.userId).unsent.wipe();
    await this.forget(session.account);
  }

  /** Stops the socket and the sync engine, and keeps the token. */
  closeSession(): void {
    this.state.getState().session?.close();
  }

  private begin(account: Account, token: string): void {
    const onRefused = (code: string): void => {
      if (this.state.getState().session !== session) return;
      // An expired sign-in keeps its records and its reminders.
      void (code === 'account_deleted' ? this.accountDeleted() : this.end('expired'));
    };
    const session = new Session({
      account,
      token,
      ports: this.ports,
      store: this.store,
      onRefused,
    });
    this.state.setState({ session, ended: undefined });
  }

  private async end(ended?: AuthState['ended']): Promise<Session | undefined> {
    const { session } = this.state.getState();
    session?.close();
    this.state.setState({ session: undefined, ended });
    await this.ports.vault.writeToken(undefined);
    return session;
  }

  private async forget({ userId }: Account): Promise<void> {
    new OwnerStorage(this.store, userId).cache.wipe();
    rememberAccount(this.store, undefined);
    forgetAddress();
    await Promise.allSettled(this.features.flatMap(feature => feature.onLeave?.(this.ports) ?? []));
  }
}
