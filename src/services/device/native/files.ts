import {
  CachesDirectoryPath,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';

import type { Files } from '../types';

/** The document picker rejects when the user cancels it. */
async function resolveCancellationToNull<Result>(
  operation: Promise<Result>,
): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

/** Calls `read` with the path of a temporary copy of the document `uri`. */
async function readLocalCopy<Result>(
  uri: string,
  read: (path: string) => Promise<Result>,
): Promise<Result> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Cannot copy ${uri}: ${copy.copyError}`);
  }
  const path = decodeURI(copy.localUri);
  try {
    return await read(path);
  } finally {
    await unlink(path);
  }
}

export const files: Files = {
  async pickFile() {
    // No type filter: providers label CSV and JSON files inconsistently.
    const pickedFiles = await resolveCancellationToNull(pick());
    if (!pickedFiles) {
      return null;
    }
    const [{ uri, name, size }] = pickedFiles;
    return {
      name: name ?? '',
      // Some document providers report no size, or 0.
      byteCount: size || (await readLocalCopy(uri, stat)).size,
      readText: () => readLocalCopy(uri, path => readFile(path, 'utf8')),
    };
  },

  async saveFile({ name, mimeType, text }) {
    const path = `${CachesDirectoryPath}/${name}`;
    await writeFile(path, text, 'utf8');
    try {
      const savedFiles = await resolveCancellationToNull(
        saveDocuments({
          sourceUris: [`file://${encodeURI(path)}`],
          fileName: name,
          mimeType,
          copy: true,
        }),
      );
      if (savedFiles?.[0].error) {
        throw new Error(`Cannot save ${name}: ${savedFiles[0].error}`);
      }
      return savedFiles !== null;
    } finally {
      await unlink(path);
    }
  },
};
