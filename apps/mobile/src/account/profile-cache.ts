import { getPlanLimits, profileSchema, type PlanLimits, type Profile } from '@kids-stem/domain';
import isDeepEqual from 'fast-deep-equal';
import type { ApiClient } from '../api';
import { defineStoredValue, Emitter, type Replica } from '../storage';

export const profileValue = defineStoredValue({
  key: 'profile',
  schema: profileSchema.nullable(),
  defaultValue: null,
});

/** The last Profile that the server sent. It keeps the verified plan while the device is offline. */
export class ProfileCache {
  readonly planChanges = new Emitter();
  private issuedVersion = 0;
  private storedVersion = 0;

  constructor(
    private readonly api: ApiClient,
    private readonly replica: Replica,
  ) {}

  getProfile(): Profile {
    const profile = this.replica.values.getValue(profileValue);
    if (!profile) throw new Error('ProfileCache requires a stored Profile');
    return profile;
  }

  getPlanLimits(): PlanLimits {
    return getPlanLimits(this.getProfile(), this.replica.clock.now());
  }

  setProfile(profile: Profile): void {
    this.issuedVersion += 1;
    this.storeProfile(profile, this.issuedVersion);
  }

  async fetchProfile(signal: AbortSignal): Promise<void> {
    this.issuedVersion += 1;
    const version = this.issuedVersion;
    this.storeProfile(await this.api.getProfile(signal), version);
  }

  private storeProfile(profile: Profile, version: number): void {
    // A response to a request that began before a purchase must not overwrite the purchased plan.
    if (version < this.storedVersion) return;
    this.storedVersion = version;
    if (isDeepEqual(profile, this.getProfile())) return;

    const previousLimits = this.getPlanLimits();
    this.replica.values.setValue(profileValue, profile);
    if (this.getPlanLimits() !== previousLimits) this.planChanges.notifyListeners();
  }
}
