import { Migrator, type Migration } from 'kysely';

import * as accounts from './migrations/0001_accounts.ts';
import * as capsules from './migrations/0002_capsules.ts';
import * as attachments from './migrations/0003_attachments.ts';
import * as notifications from './migrations/0004_notifications.ts';
import * as repliesAndReports from './migrations/0005_replies_and_reports.ts';
import type { Database } from './schema.ts';

/** The applied migrations are the database's format version. A released one never changes. */
const MIGRATIONS: Record<string, Migration> = {
  '0001_accounts': accounts,
  '0002_capsules': capsules,
  '0003_attachments': attachments,
  '0004_notifications': notifications,
  '0005_replies_and_reports': repliesAndReports,
};

const MIGRATION_TABLE_NAME = 'migrations';

/** Throws when a later release has migrated the database. */
export async function assertSupportedVersion(database: Database): Promise<void> {
  const tables = await database.introspection.getTables();
  if (!tables.some(({ name }) => name === MIGRATION_TABLE_NAME)) return;
  const unknownMigration = await database
    .withTables<Record<typeof MIGRATION_TABLE_NAME, { name: string }>>()
    .selectFrom(MIGRATION_TABLE_NAME)
    .select('name')
    .where('name', 'not in', Object.keys(MIGRATIONS))
    .executeTakeFirst();
  if (unknownMigration) {
    throw new Error(
      `The database is newer than this server: migration ${unknownMigration.name} is unknown. Upgrade the server.`,
    );
  }
}

/** Applies all pending migrations in one transaction. */
export async function migrateDatabase(database: Database): Promise<void> {
  await assertSupportedVersion(database);
  const { error } = await new Migrator({
    db: database,
    provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
    migrationTableName: MIGRATION_TABLE_NAME,
    migrationLockTableName: 'migrationLock',
  }).migrateToLatest();
  if (error) throw new Error('Database migration failed', { cause: error });
}
