import { errorCodes, pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';

import type { DocumentPicker } from '../services/pickers';
import { getErrorCode } from './errorCode';

/** On iOS `types.allFiles` includes packages, which are directories. */
const FILE_TYPE = Platform.OS === 'ios' ? 'public.data' : types.allFiles;

/**
 * On Android a `uri` is a `content://` URI, which `FileStore.importFile` reads directly. Without
 * `keepLocalCopy`, an oversized file is refused before it is copied.
 */
export const documentPicker: DocumentPicker = {
  async pickDocuments() {
    try {
      const documents = await pick({ type: FILE_TYPE, allowMultiSelection: true });
      const items = documents.map(({ uri, name, type, size }) => ({
        uri,
        fileName: name,
        mimeType: type,
        // A cloud provider can report 0 for a file that it has not downloaded.
        sizeBytes: size || null,
      }));
      return { status: 'picked', items };
    } catch (error) {
      if (getErrorCode(error) === errorCodes.OPERATION_CANCELED) return { status: 'cancelled' };
      throw error;
    }
  },
};
