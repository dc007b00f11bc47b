import type { Dependencies } from '../dependencies.ts';
import type { Feature } from '../Feature.ts';
import { AttachmentFileStore } from './AttachmentFileStore.ts';
import { createAttachmentRoutes } from './attachmentRoutes.ts';
import { createFileDeletionJob } from './createFileDeletionJob.ts';
import { createTusServer } from './createTusServer.ts';
import { createUploadJob } from './createUploadJob.ts';
import { createDownloadRoutes } from './downloadRoutes.ts';
import { UploadDirectory } from './UploadDirectory.ts';
import { UploadFinalizer } from './UploadFinalizer.ts';
import { createUploadRoutes } from './uploadRoutes.ts';

export function createAttachmentFeature(dependencies: Dependencies): Feature {
  const uploadDirectory = new UploadDirectory(dependencies.settings.uploadDirectory);
  const fileStore = new AttachmentFileStore(dependencies);
  const finalizer = new UploadFinalizer({ ...dependencies, fileStore, uploadDirectory });
  const tusServer = createTusServer({ ...dependencies, uploadDirectory, finalizer });

  const routes = createAttachmentRoutes({ ...dependencies, fileStore });
  routes.route('/', createUploadRoutes(dependencies, tusServer));
  return {
    publicRoutes: createDownloadRoutes(dependencies),
    routes,
    jobs: [
      createUploadJob({ ...dependencies, uploadDirectory, finalizer }),
      createFileDeletionJob({ ...dependencies, fileStore }),
    ],
    close: () => finalizer.close(),
  };
}
