import { setTimeout as sleep } from 'node:timers/promises';

import type Sqlite from 'better-sqlite3';
import type { CompiledQuery, QueryResult } from 'kysely';
import { LRUCache } from 'lru-cache';

import { DatabaseTimeoutError, isBusyError } from './databaseErrors.ts';

const MAX_CACHED_STATEMENT_COUNT = 500;
const BUSY_RETRY_DELAY_MS = 20;

const columnNamesByStatement = new WeakMap<Sqlite.Statement, string[]>();

/** Builds the row objects here: better-sqlite3's own take a quarter of a wide query's time. */
function readRows<Row>(statement: Sqlite.Statement, parameters: readonly unknown[]): Row[] {
  const valueRows = statement.raw().all(parameters) as unknown[][];
  const columnNames =
    columnNamesByStatement.get(statement) ?? statement.columns().map(({ name }) => name);
  columnNamesByStatement.set(statement, columnNames);
  return valueRows.map((values) => {
    const row: Record<string, unknown> = {};
    for (const [index, name] of columnNames.entries()) row[name] = values[index];
    return row as Row;
  });
}

/**
 * The process's one SQLite connection. better-sqlite3 is synchronous, so waiting inside it for
 * another process's lock would block the event loop. Here the wait is asynchronous, and reads
 * continue while a write waits.
 */
export class SqliteHandle {
  private readonly statements = new LRUCache<string, Sqlite.Statement>({
    max: MAX_CACHED_STATEMENT_COUNT,
    memoMethod: (sql) => this.sqlite.prepare(sql),
  });
  private transactionEnd: Promise<void> | null = null;
  private resolveTransactionEnd = (): void => {};

  constructor(
    private readonly sqlite: Sqlite.Database,
    private readonly lockTimeoutMs: number,
  ) {}

  executeQuery<Row>({
    sql,
    parameters,
  }: Pick<CompiledQuery, 'sql' | 'parameters'>): QueryResult<Row> {
    const statement = this.statements.memo(sql);
    if (statement.reader) return { rows: readRows<Row>(statement, parameters) };
    const { changes, lastInsertRowid } = statement.run(parameters);
    return { rows: [], numAffectedRows: BigInt(changes), insertId: BigInt(lastInsertRowid) };
  }

  /** Runs `operation` once this process has no open transaction and no other holds the lock. */
  async runWhenUnlocked<Result>(operation: () => Result): Promise<Result> {
    const deadlineMs = performance.now() + this.lockTimeoutMs;
    for (;;) {
      while (this.transactionEnd) await this.transactionEnd;
      try {
        return operation();
      } catch (error) {
        if (!isBusyError(error)) throw error;
      }
      if (performance.now() >= deadlineMs) throw new DatabaseTimeoutError(this.lockTimeoutMs);
      await sleep(BUSY_RETRY_DELAY_MS);
    }
  }

  /** IMMEDIATE takes the write lock at once, so no later statement can meet SQLITE_BUSY. */
  beginTransaction(): Promise<void> {
    return this.runWhenUnlocked(() => {
      this.executeQuery({ sql: 'BEGIN IMMEDIATE', parameters: [] });
      this.transactionEnd = new Promise((resolve) => (this.resolveTransactionEnd = resolve));
    });
  }

  /** After a failed COMMIT, Kysely calls `rollbackTransaction`. */
  commitTransaction(): void {
    this.executeQuery({ sql: 'COMMIT', parameters: [] });
    this.endTransaction();
  }

  rollbackTransaction(): void {
    try {
      // After SQLITE_FULL or an I/O error, SQLite has already rolled back.
      if (this.sqlite.inTransaction) this.executeQuery({ sql: 'ROLLBACK', parameters: [] });
    } finally {
      this.endTransaction();
    }
  }

  close(): void {
    this.sqlite.close();
  }

  private endTransaction(): void {
    this.transactionEnd = null;
    this.resolveTransactionEnd();
  }
}
