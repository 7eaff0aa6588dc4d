import { LRUCache } from 'lru-cache';
import type { ChangeListener } from '../db/changeListener';
import type { Queryable } from '../db/database';
import {
  deleteSession,
  deleteUserSessions,
  findActiveSession,
  insertSession,
  type Session,
  sessionEndedTopic,
} from '../db/sessions';
import { generateToken, hashToken } from './tokens';

const CACHE_SIZE = 20_000;
const CACHE_TTL_MS = 60_000;

/** Resolves to the bearer token. Only its hash is stored. */
export async function createSession(db: Queryable, userId: string): Promise<string> {
  const token = generateToken();
  await insertSession(db, userId, hashToken(token));
  return token;
}

/**
 * Resolves bearer tokens. Sessions are cached only while the LISTEN connection is up, because
 * that connection is how this server learns that another server ended one.
 */
export class SessionStore {
  private readonly cache = new LRUCache<string, Session>({ max: CACHE_SIZE, ttl: CACHE_TTL_MS });
  private evictionCount = 0;

  constructor(
    private readonly db: Queryable,
    private readonly changes: ChangeListener,
  ) {
    changes.subscribe(sessionEndedTopic, ({ tokenHash }) => this.evictToken(tokenHash));
    changes.on('disconnected', () => this.clearCache());
    changes.on('connected', () => this.clearCache());
  }

  async findSession(token: string): Promise<Session | null> {
    const tokenHash = hashToken(token);
    const cachedSession = this.cache.get(tokenHash);
    if (cachedSession) return cachedSession;

    const evictionCountBeforeQuery = this.evictionCount;
    const session = await findActiveSession(this.db, tokenHash);
    // An eviction during the query could have been for this token.
    if (session && this.changes.isConnected && this.evictionCount === evictionCountBeforeQuery) {
      this.cache.set(tokenHash, session);
    }
    return session;
  }

  async endSession(sessionId: string): Promise<void> {
    const endedSessions = await deleteSession(this.db, sessionId);
    endedSessions.forEach(({ tokenHash }) => this.evictToken(tokenHash));
  }

  async endUserSessions(userId: string): Promise<void> {
    await deleteUserSessions(this.db, userId);
    this.evictUser(userId);
  }

  /** Call after deleting a user's sessions, so that this server need not wait for the NOTIFY. */
  evictUser(userId: string): void {
    this.evictionCount += 1;
    for (const [tokenHash, session] of [...this.cache.entries()]) {
      if (session.userId === userId) this.cache.delete(tokenHash);
    }
  }

  private evictToken(tokenHash: string): void {
    this.evictionCount += 1;
    this.cache.delete(tokenHash);
  }

  private clearCache(): void {
    this.evictionCount += 1;
    this.cache.clear();
  }
}
