import type { Competition } from '@loadcall/shared/models/competition';
import type { ApiClient } from '../apiClient';

export async function stepManifestDesk(
  _organiser: ApiClient,
  _competition: Competition,
  _stepIndex: number,
): Promise<void> {}
