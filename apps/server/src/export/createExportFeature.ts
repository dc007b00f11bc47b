import { MINUTE_MS } from '../Clock.ts';
import type { Dependencies } from '../dependencies.ts';
import type { Feature } from '../Feature.ts';
import { LinkTokens } from '../media/LinkTokens.ts';
import { DownloadRegistry } from './DownloadRegistry.ts';
import { createExportDownloadRoutes, createExportRoutes } from './exportRoutes.ts';

export function createExportFeature(dependencies: Dependencies): Feature {
  const downloadRegistry = new DownloadRegistry(dependencies);
  const exportTokens = new LinkTokens(dependencies.signingKey, dependencies.clock, 'export');
  const exportDependencies = { ...dependencies, downloadRegistry, exportTokens };

  return {
    routes: createExportRoutes(exportDependencies),
    publicRoutes: createExportDownloadRoutes(exportDependencies),
    jobs: [
      {
        name: 'abortIdleExports',
        intervalMs: MINUTE_MS,
        run: () => Promise.resolve(downloadRegistry.abortIdleDownloads()),
      },
    ],
    close: () => downloadRegistry.abortAllDownloads(),
  };
}
