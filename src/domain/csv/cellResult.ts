type CellErrorCode =
  | 'extraCells'
  | 'invalidTime'
  | 'ambiguousTime'
  | 'convertedCell'
  | 'invalidTemperature'
  | 'implausibleTemperature'
  | 'missingUnit'
  | 'invalidEi'
  | 'invalidFormat'
  | 'invalidProcess'
  | 'missingProcess';

export interface CellError {
  error: CellErrorCode;
  /** For `ambiguousTime`: each reading, in seconds. */
  readings?: number[];
}

interface CellValue<T> {
  value: T;
  /** True when the value is not literally in the cell; the preview says so. */
  isInterpreted?: boolean;
}

export type CellResult<T> = CellValue<T> | CellError;
