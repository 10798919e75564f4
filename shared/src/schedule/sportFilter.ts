interface SportItem {
  /** Null for an activity or notice of the whole event. */
  competitionId: string | null;
}

/** The merge of the given sports: their activities or notices, and once each those of the whole event. */
export function filterBySports<Item extends SportItem>(items: Item[], sportIds: string[]): Item[] {
  const includedIds = new Set(sportIds);
  return items.filter(({ competitionId }) => competitionId === null || includedIds.has(competitionId));
}
