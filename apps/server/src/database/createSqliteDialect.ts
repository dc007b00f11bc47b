import {
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
} from 'kysely';

import type { SqliteHandle } from './SqliteHandle.ts';

/** One caller's view of the shared handle. Only the owner of a transaction runs inside it. */
class Connection implements DatabaseConnection {
  ownsTransaction = false;

  constructor(private readonly handle: SqliteHandle) {}

  async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    if (this.ownsTransaction) return this.handle.executeQuery(query);
    return this.handle.runWhenUnlocked(() => this.handle.executeQuery<Row>(query));
  }

  streamQuery(): never {
    throw new Error('streamQuery would occupy the only connection; read in pages instead');
  }
}

function createDriver(handle: SqliteHandle): Driver {
  return {
    init: () => Promise.resolve(),
    acquireConnection: () => Promise.resolve(new Connection(handle)),
    releaseConnection: () => Promise.resolve(),
    async beginTransaction(connection: Connection) {
      await handle.beginTransaction();
      connection.ownsTransaction = true;
    },
    commitTransaction(connection: Connection) {
      handle.commitTransaction();
      connection.ownsTransaction = false;
      return Promise.resolve();
    },
    rollbackTransaction(connection: Connection) {
      connection.ownsTransaction = false;
      return Promise.resolve(handle.rollbackTransaction());
    },
    destroy: () => Promise.resolve(handle.close()),
  };
}

/** Makes Kysely run migrations in a transaction, so that a crash leaves none half applied. */
class TransactionalDdlAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

export function createSqliteDialect(handle: SqliteHandle): Dialect {
  return {
    createDriver: () => createDriver(handle),
    createAdapter: () => new TransactionalDdlAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: (database) => new SqliteIntrospector(database),
  };
}
