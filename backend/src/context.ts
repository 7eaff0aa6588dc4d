import type { JWTVerifyGetKey } from 'jose';
import type { Logger } from 'pino';
import type { ChangeListener } from './db/changeListener';
import type { Database } from './db/database';
import type { Mailer } from './gateways/mailer';
import type { WorkerPool } from './gateways/workerPool';
import type { SessionStore } from './services/sessionStore';
import type { Settings } from './settings';

/** What an entry point hands to the server. */
export interface Gateways {
  getCurrentTime: () => Date;
  /** The accepted "iss" claims of Google ID tokens, and the keys that verify them. */
  googleIssuer: { names: string[]; getKey: JWTVerifyGetKey };
}

export interface AppContext extends Gateways {
  settings: Settings;
  logger: Logger;
  db: Database;
  changes: ChangeListener;
  sessions: SessionStore;
  mailer: Mailer;
  workers: WorkerPool;
}
