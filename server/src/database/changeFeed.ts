import { randomUUID } from 'node:crypto';
import type { Topic } from '@loadcall/shared/protocol/topics';
import pg from 'pg';
import type { Queryable } from './database';
import { CONNECTION_TIMEOUT_MS } from './pool';

const CHANNEL = 'loadcall_changes';
const HEARTBEAT_INTERVAL_MS = 2000;
const RECONNECT_DELAY_MS = 250;

export type Change = { tag: string; isAnnounced: false } | { tag: Topic; isAnnounced: true };

export interface ChangeListener {
  handleChanges: (changes: Change[]) => Promise<void>;
  /** Changes made by other servers are lost from `false` until the next `true`. */
  handleAvailability: (isAvailable: boolean) => void;
}

/**
 * Tells every server which cached data a transaction changed. NOTIFY is part of that transaction,
 * so no cache stays stale when the writing server dies right after its commit.
 */
export class ChangeFeed {
  private readonly serverId = randomUUID();
  private listener: ChangeListener | null = null;
  private client: pg.Client | null = null;
  private timer: NodeJS.Timeout | undefined;

  constructor(private readonly databaseUrl: string) {}

  async start(listener: ChangeListener): Promise<void> {
    this.listener = listener;
    await this.connect();
  }

  async stop(): Promise<void> {
    const { client } = this;
    this.client = null;
    clearTimeout(this.timer);
    await client?.end();
  }

  async notifyOtherServers(transaction: Queryable, changes: Change[]): Promise<void> {
    if (changes.length === 0) return;
    const payloads = changes.map((change) => JSON.stringify({ serverId: this.serverId, change }));
    await transaction.query('SELECT pg_notify($1, payload) FROM unnest($2::text[]) AS payload', [
      CHANNEL,
      payloads,
    ]);
  }

  async applyLocally(changes: Change[]): Promise<void> {
    await this.listener?.handleChanges(changes);
  }

  private async connect(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      query_timeout: CONNECTION_TIMEOUT_MS,
    });
    this.client = client;
    client.on('error', () => this.reconnect(client));
    client.on('notification', ({ payload = '' }) => {
      const { serverId, change } = JSON.parse(payload) as { serverId: string; change: Change };
      if (serverId !== this.serverId) void this.applyLocally([change]);
    });
    try {
      await client.connect();
      await client.query(`LISTEN ${CHANNEL}`);
    } catch {
      this.reconnect(client);
    }
    if (this.client !== client) return;
    // An idle connection does not notice a network that drops packets silently.
    this.timer = setInterval(() => {
      client.query('SELECT 1').catch(() => this.reconnect(client));
    }, HEARTBEAT_INTERVAL_MS);
    this.listener?.handleAvailability(true);
  }

  private reconnect(failedClient: pg.Client): void {
    if (this.client !== failedClient) return;
    void this.stop();
    this.listener?.handleAvailability(false);
    this.timer = setTimeout(() => void this.connect(), RECONNECT_DELAY_MS);
  }
}
