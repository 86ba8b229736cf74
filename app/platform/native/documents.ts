import { Platform } from 'react-native';
import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import { FileSystem } from 'react-native-file-access';

import type { DocumentService, LocalFile } from '../interfaces/files';
import { createTemporaryPath, getAbsolutePath } from './files';

// Providers label CSV and TSV files with various text types, or as Excel files.
const SPREADSHEET_TYPES = [
  Platform.OS === 'ios' ? 'public.text' : 'text/*',
  types.xls,
  types.xlsx,
];

async function pickAndCopyFile(): Promise<LocalFile> {
  const [{ uri, name, type }] = await pick({ type: SPREADSHEET_TYPES });
  const path = createTemporaryPath();
  await FileSystem.cp(uri, getAbsolutePath(path));
  return {
    path,
    name: name ?? 'spreadsheet',
    mimeType: type ?? 'application/octet-stream',
  };
}

export const documents: DocumentService = {
  async pickSpreadsheet() {
    try {
      return await pickAndCopyFile();
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};
