import { EventEmitter } from 'node:events';
import pg from 'pg';
import type { Logger } from 'pino';
import sql from 'sql-template-tag';
import type { z } from 'zod';
import type { Queryable } from './database';

const RECONNECT_DELAY_MS = 500;
const HEALTH_CHECK_INTERVAL_MS = 10_000;
const QUERY_TIMEOUT_MS = 5000;

/** A NOTIFY channel and the schema of its JSON payload, which PostgreSQL limits to 8,000 bytes. */
export interface ChangeTopic<Payload> {
  name: string;
  schema: z.ZodType<Payload>;
}

/** Inside a transaction, the notification is delivered on commit. */
export async function publishChange<Payload>(
  db: Queryable,
  topic: ChangeTopic<Payload>,
  payload: Payload,
): Promise<void> {
  await db.execute(sql`SELECT pg_notify(${topic.name}, ${JSON.stringify(payload)})`);
}

/** Holds the server's LISTEN connection. Notifications sent while it is down are lost. */
export class ChangeListener extends EventEmitter<{ connected: []; disconnected: [] }> {
  private readonly notifications = new EventEmitter<Record<string, [payload: string]>>();
  private client: pg.Client | null = null;
  private timer: NodeJS.Timeout | undefined;
  private isClosed = false;

  constructor(
    private readonly databaseUrl: string,
    private readonly logger: Logger,
  ) {
    super();
  }

  get isConnected(): boolean {
    return this.client !== null;
  }

  /** Must be called before connect(). */
  subscribe<Payload>(
    topic: ChangeTopic<Payload>,
    handleChange: (payload: Payload) => void | Promise<void>,
  ): void {
    const handlePayload = async (text: string) =>
      handleChange(topic.schema.parse(JSON.parse(text)));
    this.notifications.on(topic.name, (text) => {
      handlePayload(text).catch((error: unknown) => {
        // Reconnecting makes every subscriber reload, which recovers the unhandled change.
        if (this.client) this.dropConnection(this.client, error);
      });
    });
  }

  async connect(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.databaseUrl,
      connectionTimeoutMillis: QUERY_TIMEOUT_MS,
      query_timeout: QUERY_TIMEOUT_MS,
    });
    client.on('error', (error) => this.dropConnection(client, error));
    client.on('notification', ({ channel, payload = '' }) => {
      this.notifications.emit(channel, payload);
    });

    try {
      await client.connect();
      for (const topicName of this.notifications.eventNames()) {
        await client.query(`LISTEN ${client.escapeIdentifier(String(topicName))}`);
      }
    } catch (error) {
      void client.end();
      throw error;
    }
    if (this.isClosed) return client.end();

    this.client = client;
    // A half-open TCP connection raises no error until something is sent on it.
    this.timer = setInterval(() => {
      client.query('SELECT 1').catch((error: unknown) => this.dropConnection(client, error));
    }, HEALTH_CHECK_INTERVAL_MS);
    this.emit('connected');
  }

  async close(): Promise<void> {
    const { client } = this;
    this.isClosed = true;
    this.client = null;
    clearTimeout(this.timer);
    await client?.end();
  }

  private dropConnection(client: pg.Client, error: unknown): void {
    if (client !== this.client) return;
    this.logger.warn({ err: error }, 'LISTEN connection dropped, reconnecting');
    this.client = null;
    clearTimeout(this.timer);
    void client.end();
    this.emit('disconnected');
    this.scheduleReconnect();
  }

  private scheduleReconnect(): void {
    if (this.isClosed) return;
    this.timer = setTimeout(() => {
      this.connect().catch(() => this.scheduleReconnect());
    }, RECONNECT_DELAY_MS);
  }
}
