import type { Combination } from '../combination';
import type { EditingContext } from '../editing/createCombination';
import { type CellReference, parseRow, type RowError } from './parseRow';
import { detectTimeNotation } from './parseTimeCell';
import { readTable } from './readTable';

export type ImportRow = { rowNumber: number } & (
  | { status: 'invalid'; cells: string[]; errors: RowError[] }
  | {
      status: 'new' | 'duplicate';
      combination: Combination;
      interpretedCells: CellReference[];
    }
);

export interface ImportPlan {
  rows: ImportRow[];
  ignoredHeaders: string[];
}

/** Equal for two records of one recipe, whatever their notes, case or spacing. */
function buildRecipeKey(combination: Combination): string {
  const { film, developer, dilution, ei, format, process } = combination;
  const { baseSeconds, baseTempC } = combination;
  return [
    film,
    developer,
    dilution,
    ei,
    format,
    process,
    baseSeconds,
    baseTempC,
  ]
    .join('\0')
    .normalize()
    .toLowerCase()
    .replace(/\s/g, '');
}

/** Decides what importing each row of `text` would do. Throws a `FileError`. */
export function planImport(
  text: string,
  existingCombinations: Combination[],
  editingContext: EditingContext,
): ImportPlan {
  const { columns, noteIndexes, ignoredHeaders, rows } = readTable(text);
  const timeNotation = detectTimeNotation(
    columns.time?.units ?? [],
    rows.map(({ cells }) => cells[columns.time?.index ?? -1] ?? ''),
  );
  const context = { ...editingContext, columns, noteIndexes, timeNotation };
  const knownKeys = new Set(existingCombinations.map(buildRecipeKey));

  return {
    ignoredHeaders,
    rows: rows.map(row => {
      const { rowNumber, cells } = row;
      const parsed = parseRow(row, context);
      if ('errors' in parsed) {
        return { rowNumber, status: 'invalid', cells, ...parsed };
      }
      const key = buildRecipeKey(parsed.combination);
      const status = knownKeys.has(key) ? 'duplicate' : 'new';
      knownKeys.add(key);
      return { rowNumber, status, ...parsed };
    }),
  };
}

export function listNewCombinations(plan: ImportPlan): Combination[] {
  return plan.rows.flatMap(row =>
    row.status === 'new' ? row.combination : [],
  );
}
