export type ResultsServerEvents = Record<never, never>;
