type FileErrorCode =
  | 'tooLarge'
  | 'unreadable'
  | 'notBackup'
  | 'newerVersion'
  | 'notUtf8'
  | 'noHeader'
  | 'missingColumns'
  | 'duplicateColumn'
  | 'brokenQuotes'
  | 'noRows'
  | 'tooManyRows';

interface FileErrorDetails {
  /** Megabytes for `tooLarge`, rows for `tooManyRows`. */
  limit?: number;
  rowNumber?: number;
  headers?: string[];
  missingColumns?: ('film' | 'ei' | 'developer' | 'time')[];
}

/** The reason why a backup or CSV file is refused as a whole. */
export class FileError extends Error {
  readonly code: FileErrorCode;
  readonly details: FileErrorDetails;

  constructor(code: FileErrorCode, details: FileErrorDetails = {}) {
    super(`File refused: ${code} ${JSON.stringify(details)}`);
    this.code = code;
    this.details = details;
  }
}

/** A backup that is not written, because a restore would refuse it. */
export class BackupSizeError extends Error {
  readonly maxMegabytes: number;

  constructor(maxMegabytes: number) {
    super(`The backup is larger than ${maxMegabytes} MB`);
    this.maxMegabytes = maxMegabytes;
  }
}
