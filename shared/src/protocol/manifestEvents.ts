export interface ManifestServerEvents {
  'check-in': (payload: { competitionId: string; revision: number; updatedAt: string }) => void;
}
