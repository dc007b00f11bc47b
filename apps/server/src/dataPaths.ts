import { join } from 'node:path';

export interface DataPaths {
  databasePath: string;
  mediaDirectory: string;
  uploadDirectory: string;
}

export function getDataPaths(dataDirectory: string): DataPaths {
  return {
    databasePath: join(dataDirectory, 'database.sqlite'),
    mediaDirectory: join(dataDirectory, 'media'),
    uploadDirectory: join(dataDirectory, 'uploads'),
  };
}
