import type { LocalDatabase } from '../platform/local-database';
import { Emitter } from './emitter';

export interface Transaction {
  /** Defers an update of an in-memory copy, so that a rollback leaves the copy unchanged. */
  onCommit(updateMemory: () => void): void;
}

/** An account's database. Each table is read into memory once, and every write passes through here. */
export class Connection {
  readonly commits = new Emitter();
  private isClosed = false;

  constructor(readonly database: LocalDatabase) {}

  /** Does nothing after `close`: a screen or a response may outlive the account's database. */
  runTransaction(write: (transaction: Transaction) => void): void {
    if (this.isClosed) return;
    const memoryUpdates: (() => void)[] = [];
    // The driver is synchronous and has one connection, so every statement that `write` runs on
    // `database` belongs to this transaction.
    this.database.transaction(() => write({ onCommit: (update) => memoryUpdates.push(update) }));
    for (const updateMemory of memoryUpdates) updateMemory();
    this.commits.notifyListeners();
  }

  close(): void {
    this.isClosed = true;
  }
}
