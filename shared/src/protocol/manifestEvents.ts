import type { Hold, Load, ManifestVersion } from '../models/manifest';

export interface LoadEvent extends ManifestVersion {
  load: Load;
}

export interface CheckInEvent extends ManifestVersion {
  competitionId: string;
}

export interface HoldEvent extends CheckInEvent {
  hold: Hold;
}

/** A change of several loads sends `changed` and none of these, so that clients apply it whole. */
export interface ManifestServerEvents {
  load: (payload: LoadEvent) => void;
  hold: (payload: HoldEvent) => void;
  'check-in': (payload: CheckInEvent) => void;
}
