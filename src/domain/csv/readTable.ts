import Papa from 'papaparse';
import { FileError } from '../backup/fileError';
import { type Column, type ColumnName, recognizeColumns } from './columns';

export const MAX_CSV_ROW_COUNT = 2000;

const DELIMITERS = [',', ';', '\t', '|'];

/** The header may follow this many title and empty rows. */
const HEADER_SEARCH_ROW_COUNT = 20;

const REQUIRED_COLUMNS = ['film', 'ei', 'developer', 'time'] as const;

export interface TableRow {
  /** One-based, as a spreadsheet numbers its rows. */
  rowNumber: number;
  cells: string[];
  /** True when an unquoted delimiter may have shifted the row's values. */
  hasExtraCells: boolean;
}

export interface Table {
  columns: Partial<Record<ColumnName, Column>>;
  /** Unlike the others, this column can occur several times. */
  noteIndexes: number[];
  ignoredHeaders: string[];
  rows: TableRow[];
}

interface Header {
  delimiter: string;
  rowIndex: number;
  cells: string[];
  columns: Column[];
}

/** Also removes the two notations that force a spreadsheet cell to be text. */
function cleanCell(cell: string): string {
  return cell
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=[\d=+\-@])/, '');
}

/**
 * Returns the row and delimiter that yield the most known columns. Papa Parse's
 * own guess is misled by title rows and decimal commas.
 */
function findHeader(text: string): Header {
  const [header] = DELIMITERS.flatMap(delimiter =>
    Papa.parse<string[]>(text, {
      delimiter,
      preview: HEADER_SEARCH_ROW_COUNT,
      transform: cleanCell,
    }).data.map((cells, rowIndex) => ({
      delimiter,
      rowIndex,
      cells,
      columns: recognizeColumns(cells),
    })),
  ).sort((a, b) => b.columns.length - a.columns.length);
  if (!header || header.columns.length < 2) {
    throw new FileError('noHeader');
  }
  return header;
}

function indexColumns(header: Header): Table['columns'] {
  const columns: Table['columns'] = {};
  for (const column of header.columns) {
    const earlierColumn = columns[column.name];
    if (earlierColumn && column.name !== 'notes') {
      throw new FileError('duplicateColumn', {
        headers: [earlierColumn.header, column.header],
      });
    }
    columns[column.name] = column;
  }
  const missingColumns = REQUIRED_COLUMNS.filter(
    name => !columns[name] && !(name === 'ei' && columns.iso),
  );
  if (missingColumns.length > 0) {
    throw new FileError('missingColumns', { missingColumns });
  }
  return columns;
}

/** Splits CSV text into known columns and data rows. Throws a `FileError`. */
export function readTable(fileText: string): Table {
  // Decoding another encoding, or a workbook, as UTF-8 leaves these characters.
  if (fileText.includes('\ufffd') || fileText.includes('\0')) {
    throw new FileError('notUtf8');
  }
  const text = fileText.replace(/\r\n?/g, '\n');
  const header = findHeader(text);
  const columns = indexColumns(header);

  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter: header.delimiter,
    transform: cleanCell,
  });
  if (errors[0]) {
    throw new FileError('brokenQuotes', {
      rowNumber: (errors[0].row ?? 0) + 1,
    });
  }

  const headerText = header.cells.join();
  const rows = data.flatMap((cells, index) => {
    const isData =
      index > header.rowIndex &&
      cells.some(cell => cell !== '') &&
      cells.join() !== headerText;
    const extraCells = cells.slice(header.cells.length);
    // An unquoted decimal comma shifts values even when the last one is empty.
    const hasExtraCells = extraCells.some(
      cell => cell !== '' || header.delimiter === ',',
    );
    return isData ? { rowNumber: index + 1, cells, hasExtraCells } : [];
  });
  if (rows.length === 0) {
    throw new FileError('noRows');
  }
  if (rows.length > MAX_CSV_ROW_COUNT) {
    throw new FileError('tooManyRows', { limit: MAX_CSV_ROW_COUNT });
  }

  const knownIndexes = header.columns.map(column => column.index);
  const ignoredHeaders = header.cells.filter(
    (cell, index) => cell !== '' && !knownIndexes.includes(index),
  );
  const noteIndexes = header.columns
    .filter(column => column.name === 'notes')
    .map(column => column.index);
  return { columns, noteIndexes, ignoredHeaders, rows };
}
