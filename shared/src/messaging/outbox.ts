export interface OutboxEntry {
  /** Generated on the device. The server stores a repeated delivery only once. */
  clientId: string;
  /** The server refused the entry permanently. It stays until the user retries or discards it. */
  isRefused: boolean;
}

/** `settled` entries leave the outbox. A `deferred` entry blocks those behind it until the next flush. */
export type DeliveryOutcome = 'settled' | 'refused' | 'deferred';

export interface OutboxStorage<Entry> {
  getEntries: () => Entry[];
  setEntries: (entries: Entry[]) => void;
}

/** Delivers entries one at a time, in order, at least once. */
export class Outbox<Entry extends OutboxEntry> {
  private isFlushing = false;

  constructor(
    private readonly storage: OutboxStorage<Entry>,
    private readonly deliverEntry: (entry: Entry) => Promise<DeliveryOutcome>,
  ) {}

  /** Appends `entry` as pending. An entry with the same `clientId` is replaced. */
  enqueueEntry(entry: Entry): void {
    this.storage.setEntries([...this.listOtherEntries(entry), { ...entry, isRefused: false }]);
  }

  removeEntry(entry: Entry): void {
    this.storage.setEntries(this.listOtherEntries(entry));
  }

  /** Does nothing while another flush is running. */
  async flushEntries(): Promise<void> {
    if (this.isFlushing) return;
    this.isFlushing = true;
    try {
      for (let entry = this.findPendingEntry(); entry; entry = this.findPendingEntry()) {
        const outcome = await this.deliverEntry(entry);
        if (outcome === 'deferred') return;
        if (outcome === 'settled') this.removeEntry(entry);
        else this.markRefused(entry);
      }
    } finally {
      this.isFlushing = false;
    }
  }

  private findPendingEntry(): Entry | undefined {
    return this.storage.getEntries().find(({ isRefused }) => !isRefused);
  }

  private listOtherEntries({ clientId }: Entry): Entry[] {
    return this.storage.getEntries().filter((entry) => entry.clientId !== clientId);
  }

  private markRefused({ clientId }: Entry): void {
    this.storage.setEntries(
      this.storage
        .getEntries()
        .map((entry) => (entry.clientId === clientId ? { ...entry, isRefused: true } : entry)),
    );
  }
}
