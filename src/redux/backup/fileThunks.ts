import { FileError } from '../../domain/backup/fileError';
import {
  BYTES_PER_MEGABYTE,
  MAX_BACKUP_MEGABYTES,
  MAX_CSV_MEGABYTES,
} from '../../domain/backup/fileLimits';
import { type ImportPlan, planImport } from '../../domain/csv/planImport';
import type { Files } from '../../services/device/types';
import {
  parseBackup,
  type ParsedBackup,
} from '../../services/storage/backupFile';
import { selectEditingContext } from '../editor/selectors';
import { selectPersonalCombinations } from '../slices/personalSlice';
import type { AppThunk } from '../types';

async function pickText(
  files: Files,
  maxMegabytes: number,
): Promise<string | null> {
  const rejectUnreadable = () => Promise.reject(new FileError('unreadable'));

  const file = await files.pickFile().catch(rejectUnreadable);
  if (!file) {
    return null;
  }
  if (file.byteCount > maxMegabytes * BYTES_PER_MEGABYTE) {
    throw new FileError('tooLarge', { limit: maxMegabytes });
  }
  return file.readText().catch(rejectUnreadable);
}

/** Resolves to null when the user cancels. Rejects with a `FileError`. */
export function openBackupFile(): AppThunk<Promise<ParsedBackup | null>> {
  return async (_dispatch, _getState, { services }) => {
    const text = await pickText(services.files, MAX_BACKUP_MEGABYTES);
    return text === null ? null : parseBackup(text);
  };
}

/** Resolves to null when the user cancels. Rejects with a `FileError`. */
export function openCsvFile(): AppThunk<Promise<ImportPlan | null>> {
  return async (_dispatch, getState, { services }) => {
    const text = await pickText(services.files, MAX_CSV_MEGABYTES);
    const state = getState();
    return text === null
      ? null
      : planImport(
          text,
          selectPersonalCombinations(state),
          selectEditingContext(state),
        );
  };
}
