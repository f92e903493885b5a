import type { PickedFile } from '../services/device/types';
import type { Backup } from '../services/storage/backupFile';

export function buildBackup(overrides: Partial<Backup> = {}): Backup {
  return {
    exportedAt: '2027-01-05T12:00:00.000Z',
    combinations: [],
    schemes: [],
    saved: [],
    logEntries: [],
    batches: [],
    preferences: null,
    unreadable: {},
    ...overrides,
  };
}

export function buildPickedFile(text: string): PickedFile {
  return { name: 'file', byteCount: text.length, readText: async () => text };
}
