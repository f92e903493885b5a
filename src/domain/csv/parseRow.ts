import type { Combination } from '../combination';
import { combinationInputSchema } from '../editing/combinationInput';
import {
  applyCombinationInput,
  buildNewRecordMetadata,
  type EditingContext,
  fillCombinationDefaults,
} from '../editing/createCombination';
import type { CellError, CellResult } from './cellResult';
import type { ColumnName } from './columns';
import {
  findNamedProcess,
  parseDilutionCell,
  parseEiCell,
  parseFormatCell,
  parseProcessCell,
  parseTemperatureCell,
} from './parseCells';
import { parseTimeCell, type TimeNotation } from './parseTimeCell';
import type { Table, TableRow } from './readTable';

/** A warmer row without a process is more likely colour than B&W. */
const MAX_IMPLIED_BW_TEMP_C = 30;

/** Longer than any valid number, time or name of a format. */
const MAX_PARSED_CELL_LENGTH = 60;

const COLUMN_BY_FIELD: Record<string, ColumnName> = {
  film: 'film',
  manufacturer: 'manufacturer',
  ei: 'ei',
  developer: 'developer',
  dilution: 'dilution',
  baseSeconds: 'time',
  notes: 'notes',
};

export interface CellReference {
  column: ColumnName;
  text: string;
}

/** `inputError` is the message of a `combinationInputSchema` issue. */
export type RowError = Partial<CellReference> &
  (CellError | { inputError: string });

type ParsedRow =
  | { errors: RowError[] }
  | {
      combination: Combination;
      /** Cells whose value was interpreted, or defaulted when `text` is empty. */
      interpretedCells: CellReference[];
    };

interface RowContext
  extends EditingContext, Pick<Table, 'columns' | 'noteIndexes'> {
  timeNotation: TimeNotation;
}

export function parseRow(row: TableRow, context: RowContext): ParsedRow {
  if (row.hasExtraCells) {
    return { errors: [{ error: 'extraCells' }] };
  }
  const { columns, noteIndexes, timeNotation } = context;
  const errors: RowError[] = [];
  const interpretedCells: CellReference[] = [];

  function getText(column: ColumnName): string {
    const indexes =
      column === 'notes' ? noteIndexes : [columns[column]?.index ?? -1];
    return indexes
      .map(index => row.cells[index])
      .filter(Boolean)
      .join('\n');
  }

  /** Returns undefined for an empty cell, and for one that adds an error. */
  function parseCell<T>(
    column: ColumnName,
    parse: (text: string) => CellResult<T>,
  ): T | undefined {
    const text = getText(column);
    if (text === '') {
      return undefined;
    }
    if (text.length > MAX_PARSED_CELL_LENGTH) {
      errors.push({ column, text, inputError: 'invalid' });
      return undefined;
    }
    const result = parse(text);
    if ('error' in result) {
      errors.push({ column, text, ...result });
      return undefined;
    }
    if (result.isInterpreted) {
      interpretedCells.push({ column, text });
    }
    return result.value;
  }

  const ei = parseCell(getText('ei') ? 'ei' : 'iso', parseEiCell);
  const dilution = parseCell('dilution', parseDilutionCell);
  const format = parseCell('format', parseFormatCell);
  const baseSeconds = parseCell('time', text =>
    parseTimeCell(text, timeNotation),
  );
  const baseTempC = parseCell('temperature', text =>
    parseTemperatureCell(text, columns.temperature?.units ?? []),
  );
  const process = getText('process')
    ? parseCell('process', parseProcessCell)
    : findNamedProcess(getText('developer'));
  if (
    !process &&
    !getText('process') &&
    (baseTempC ?? 0) > MAX_IMPLIED_BW_TEMP_C
  ) {
    errors.push({ column: 'process', error: 'missingProcess' });
  }
  if (errors.length > 0) {
    return { errors };
  }
  if (baseTempC === undefined) {
    interpretedCells.push({ column: 'temperature', text: '' });
  }

  const input = combinationInputSchema.safeParse(
    fillCombinationDefaults(
      {
        film: getText('film'),
        manufacturer: getText('manufacturer'),
        developer: getText('developer'),
        notes: getText('notes'),
        dilution: dilution ?? '',
        ei: ei ?? null,
        baseSeconds: baseSeconds ?? null,
        ...(format && { format }),
        ...(process && { process }),
        ...(baseTempC !== undefined && { baseTempC }),
      },
      context,
    ),
  );
  if (!input.success) {
    return {
      errors: input.error.issues.map(({ path, message }) => {
        const column = COLUMN_BY_FIELD[String(path[0])];
        return { column, text: column && getText(column), inputError: message };
      }),
    };
  }
  const metadata = buildNewRecordMetadata(context.createId());
  return {
    combination: applyCombinationInput(metadata, input.data),
    interpretedCells,
  };
}
