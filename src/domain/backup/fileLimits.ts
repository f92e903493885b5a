export const BYTES_PER_MEGABYTE = 1_000_000;

/** Applies to export and restore alike, so every backup can be restored. */
export const MAX_BACKUP_MEGABYTES = 20;

export const MAX_CSV_MEGABYTES = 1;
