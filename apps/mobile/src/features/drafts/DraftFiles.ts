import { createStore } from 'zustand/vanilla';

import type { Services } from '../../services/Services';

/**
 * The files of one user's drafts. No deletion rejects: a failure is reported, and must not fail
 * the user's action.
 */
export class DraftFiles {
  readonly directory: string;
  /** By draft id, the number of picked files that are not attachments yet. */
  readonly importCounts = createStore<Record<string, number>>(() => ({}));

  constructor(
    private readonly services: Pick<Services, 'files' | 'errorReporter'>,
    userId: string,
  ) {
    this.directory = `drafts/${userId}`;
  }

  isImporting(draftId: string): boolean {
    return (this.importCounts.getState()[draftId] ?? 0) > 0;
  }

  changeImportCount(draftId: string, difference: number): void {
    this.importCounts.setState((counts) => ({ [draftId]: (counts[draftId] ?? 0) + difference }));
  }

  deletePaths(paths: string[]): Promise<void> {
    return this.reportFailure(
      Promise.all(paths.map((path) => this.services.files.deletePath(path))),
    );
  }

  deleteTemporaryFile(uri: string): Promise<void> {
    return this.reportFailure(this.services.files.deleteTemporaryFile(uri));
  }

  /** Sharing an attachment that was added on another device downloads a copy of it. */
  clearDownloads(): Promise<void> {
    return this.reportFailure(this.services.files.clearDownloads());
  }

  /** Does nothing during an import, whose file has no attachment yet. */
  deleteUnreferencedFiles(isReferenced: (path: string) => boolean): Promise<void> {
    return this.reportFailure(
      this.services.files.listFiles(this.directory).then(async (paths) => {
        if (Object.values(this.importCounts.getState()).some((count) => count > 0)) return;
        await this.deletePaths(paths.filter((path) => !isReferenced(path)));
      }),
    );
  }

  private async reportFailure(deletion: Promise<unknown>): Promise<void> {
    await deletion.catch((error: unknown) => this.services.errorReporter.reportError(error));
  }
}
