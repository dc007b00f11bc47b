import { resolve } from 'node:path';

import { Command } from 'commander';

import { systemClock } from '../Clock.ts';
import { getDataPaths } from '../dataPaths.ts';
import { listReports } from '../moderation/reportRepository.ts';
import { suspendUser } from '../moderation/suspendUser.ts';
import type { AdminContext } from './AdminContext.ts';
import { createBackup } from './createBackup.ts';
import { createConsoleReporter } from './createConsoleReporter.ts';
import { formatReport } from './formatReport.ts';
import { restoreBackup } from './restoreBackup.ts';
import { runWithDatabase } from './runWithDatabase.ts';
import { verifyStorage } from './verifyStorage.ts';

// A backup holds sealed capsules, so only its owner may read the files that a command creates.
process.umask(0o077);

/** npm runs a script in the project's root, and passes the caller's directory as INIT_CWD. */
function resolveBackupDirectory(directory: string): string {
  if (!directory.trim()) throw new Error('<directory> must not be empty');
  return resolve(process.env.INIT_CWD ?? '', directory);
}

function createContext(): AdminContext {
  const { DATA_DIRECTORY } = process.env;
  if (!DATA_DIRECTORY?.trim()) throw new Error('DATA_DIRECTORY must name a directory');
  // Not against INIT_CWD: the same value must name the same directory as it does for the server.
  const dataDirectory = resolve(DATA_DIRECTORY);
  return { dataDirectory, clock: systemClock, reporter: createConsoleReporter() };
}

function getDatabasePath(): string {
  return getDataPaths(createContext().dataDirectory).databasePath;
}

const program = new Command('npm run admin --')
  .description('Operates on the data in DATA_DIRECTORY.')
  .showHelpAfterError();

program
  .command('create-backup')
  .description('create or update a backup; the server can keep running')
  .argument('<directory>', 'an earlier backup, or a new or empty directory')
  .option('--verify-copies', 'also read the files of earlier runs, and replace damaged ones')
  .action(async (directory: string, options: { verifyCopies?: boolean }) => {
    const backupDirectory = resolveBackupDirectory(directory);
    const { copiedCount, prunedCount, skippedCount } = await createBackup(createContext(), {
      backupDirectory,
      ...options,
    });
    console.log(
      `Backed up to ${backupDirectory}. Files copied: ${copiedCount}, pruned: ${prunedCount}, damaged: ${skippedCount}.`,
    );
  });

program
  .command('restore-backup')
  .description('check a backup, then restore it into a new or empty DATA_DIRECTORY')
  .argument('<directory>', 'the backup')
  .option('--skip-damaged-files', 'restore the rest when media files are missing or damaged')
  .action(async (directory: string, options: { skipDamagedFiles?: boolean }) => {
    const context = createContext();
    const backupDirectory = resolveBackupDirectory(directory);
    const { createdAt } = await restoreBackup(context, { backupDirectory, ...options });
    console.log(`Restored the backup of ${createdAt} to ${context.dataDirectory}.`);
  });

program
  .command('verify-storage')
  .description('check the database, and report missing, corrupt and orphaned files')
  .action(async () => {
    console.log(`Faults found: ${await verifyStorage(createContext())}.`);
  });

program
  .command('list-reports')
  .description('list the reports of users, newest first')
  .action(async () => {
    const reports = await runWithDatabase(getDatabasePath(), listReports);
    console.log(reports.map(formatReport).join('\n\n') || 'There are no reports.');
  });

program
  .command('suspend-user')
  .description("end an account's sessions and its sending")
  .argument('<handle>', 'with or without the @')
  .action(async (handle: string) => {
    const user = await runWithDatabase(getDatabasePath(), (database) =>
      suspendUser({ database, clock: systemClock }, handle),
    );
    console.log(`Suspended @${user.handle}.`);
  });

await program.parseAsync().catch((error: Error) => {
  console.error(`error: ${error.message}`);
  process.exitCode = 1;
});
