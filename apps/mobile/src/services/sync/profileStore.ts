import {
  type Api,
  editProfile,
  type Moment,
  Problem,
  type Profile,
  type ProfileEdit,
  type ProfileInput,
  profileRoutes,
} from '@stepwell/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { OwnerStorage } from '../ownerStorage.ts';

const KEY = 'profile';

interface ProfileState {
  /** Undefined until the server has been asked, and null before onboarding. */
  profile: Profile | null | undefined;
  unsent: boolean;
  /** Why the server would not take the last edit. */
  refusal?: string;
}

export function storedProfile(storage: OwnerStorage): Profile | undefined {
  return storage.cache.read(KEY);
}

/** The member's profile. An edit shows at once, and is sent with the next sync. */
export class ProfileStore {
  readonly state: StoreApi<ProfileState>;
  private unsentEdit: ProfileEdit | undefined;

  constructor(
    private readonly storage: OwnerStorage,
    private readonly api: Api,
    private readonly present: () => Moment,
    private readonly onEdit: () => void,
  ) {
    this.unsentEdit = storage.unsent.read(KEY);
    this.state = createStore<ProfileState>(() => ({
      profile: storedProfile(storage),
      unsent: this.hasUnsentEdit(),
    }));
  }

  hasUnsentEdit(): boolean {
    return this.unsentEdit !== undefined;
  }

  async onboard(input: ProfileInput): Promise<void> {
    this.show(await this.api(profileRoutes.put, { body: input }));
    this.onEdit();
  }

  /** Throws the `Problem` that the server would answer with. */
  edit(edit: ProfileEdit): void {
    const { profile } = this.state.getState();
    if (!profile) return;
    const edited = editProfile(profile, edit, this.present().now);
    this.unsentEdit = { ...this.unsentEdit, ...edit };
    this.storage.unsent.write(KEY, this.unsentEdit);
    this.show(edited);
    this.onEdit();
  }

  async sync(): Promise<void> {
    const sent = this.unsentEdit;
    const { profile: shown } = this.state.getState();
    const profile = (sent && (await this.send(sent))) ?? (await this.fetch());
    if (this.state.getState().profile !== shown) return;
    this.unsentEdit = undefined;
    this.storage.unsent.remove(KEY);
    this.show(profile);
    if (profile && this.hasMovedFrom(profile.timeZone)) await this.sync();
  }

  // Only a device that is new or has itself changed zone speaks, or two would argue for ever.
  private hasMovedFrom(profileZone: string): boolean {
    const { timeZone } = this.present();
    const moved = timeZone !== profileZone && timeZone !== this.storage.cache.read('timeZone');
    if (moved) this.edit({ timeZone });
    this.storage.cache.write('timeZone', timeZone);
    return moved;
  }

  private send(body: ProfileEdit): Promise<Profile | undefined> {
    return this.api(profileRoutes.edit, { body }).catch((error: unknown) => {
      if (!(error instanceof Problem) || !['invalid', 'no_profile'].includes(error.code))
        throw error;
      this.state.setState({ refusal: error.message });
      return undefined;
    });
  }

  private fetch(): Promise<Profile | null> {
    return this.api(profileRoutes.get).catch((error: unknown) => {
      if (error instanceof Problem && error.code === 'no_profile') return null;
      throw error;
    });
  }

  private show(profile: Profile | null): void {
    this.state.setState({ unsent: this.hasUnsentEdit() });
    if (JSON.stringify(profile) === JSON.stringify(this.state.getState().profile)) return;
    if (profile) this.storage.cache.write(KEY, profile);
    this.state.setState({ profile });
  }
}
