import fc from 'fast-check';
import { createId } from '../../services/ids';
import { buildCombination } from '../../testing/builders';
import { FileError } from '../backup/fileError';
import type { Combination } from '../combination';
import { combinationInputSchema } from '../editing/combinationInput';
import { DEFAULT_PREFERENCES } from '../preferences';
import { listNewCombinations, planImport } from './planImport';
import { MAX_CSV_ROW_COUNT } from './readTable';
import { writeCsv } from './writeCsv';

const CONTEXT = { createId, defaultSteps: DEFAULT_PREFERENCES.defaultSteps };
const HEADER = 'Film,EI,Developer,Dilution,Time,Temperature';
const ROW = 'Tri-X 400,400,D-76,1+1,9:45,20';
const TRI_X = {
  film: 'Tri-X 400',
  ei: 400,
  developer: 'D-76',
  dilution: '1+1',
  baseSeconds: 585,
  baseTempC: 20,
};
const DEFAULT_CELLS = {
  Film: 'Tri-X',
  EI: '400',
  Developer: 'D-76',
  Time: '9:45',
};

function planRows(text: string, existing: Combination[] = []) {
  return planImport(text, existing, CONTEXT).rows;
}

/** Plans one row with `cells` in place of the defaults. */
function planCells(cells: Record<string, string>) {
  const row = { ...DEFAULT_CELLS, ...cells };
  return planRows(
    `${Object.keys(row).join(';')}\n${Object.values(row).join(';')}`,
  )[0];
}

/** Returns the seconds or the error code of each cell of one time column. */
function planTimes(cells: string[], header = 'Time') {
  const lines = cells.map((cell, index) => `Film ${index};400;D-76;${cell}`);
  return planRows([`Film;EI;Developer;${header}`, ...lines].join('\n')).map(
    row =>
      row.status === 'invalid'
        ? row.errors.map(error =>
            'error' in error ? error.error : error.inputError,
          )[0]
        : row.combination.baseSeconds,
  );
}

function getFileError(text: string): unknown {
  try {
    return planRows(text);
  } catch (error) {
    return error;
  }
}

describe('the layout of a file', () => {
  test.each([
    ['commas', `${HEADER}\n${ROW}`],
    [
      'semicolons and decimal commas',
      `${HEADER.replaceAll(',', ';')}\nTri-X 400;400;D-76;1+1;9,75;20,0`,
    ],
    ['tabs', `${HEADER}\n${ROW}`.replaceAll(',', '\t')],
    ['a byte order mark and CRLF', `\ufeff${HEADER}\r\n${ROW}\r\n`],
    ['headers in upper case', `${HEADER.toUpperCase()}\n${ROW}`],
    [
      'a title and empty rows',
      `sep=,\nMy times; 2027\n\n${HEADER}\n,,,,,\n${ROW}\n\n`,
    ],
    ['a repeated header', `${HEADER}\n${ROW}\n${HEADER}`],
    [
      'headers in code style',
      `film_name,iso,dev,dilution,devTime,temp_c\n${ROW}`,
    ],
    [
      'German headers',
      `Film,ASA,Entwickler,Verdünnung,Zeit in Minuten,Temperatur\n${ROW}`,
    ],
    [
      'French headers',
      `Pellicule,Sensibilité,Révélateur,Dilution,Durée,Température\n${ROW}`,
    ],
    [
      'Spanish headers',
      `Película,ISO,Revelador,Dilución,Tiempo (min),Temperatura\n${ROW}`,
    ],
    ['units as headers', `Film,EI,Developer,Dilution,Dev (min),°C\n${ROW}`],
  ])('a file with %s is read', (_name, text) => {
    expect(planRows(text)).toMatchObject([
      { status: 'new', combination: TRI_X },
    ]);
  });

  test.each([
    ['noHeader', ''],
    ['noHeader', ROW],
    ['noRows', HEADER],
    ['missingColumns', 'Film,Time\nHP5,9'],
    ['duplicateColumn', `${HEADER},Minutes\n${ROW},9`],
    ['brokenQuotes', `${HEADER}\n"${ROW}\n${ROW}`],
    ['notUtf8', `${HEADER}\nAdox Silberm\ufffdx,100,D-76,,9,20`],
  ])('%s refuses the file %j', (code, text) => {
    expect(getFileError(text)).toMatchObject({ code });
  });

  test('a file with one row more than the limit is refused', () => {
    const text = HEADER + `\n${ROW}`.repeat(MAX_CSV_ROW_COUNT + 1);
    expect(getFileError(text)).toMatchObject({ code: 'tooManyRows' });
  });

  test('a bad row has the spreadsheet’s row number and spares the others', () => {
    expect(
      planRows(`Title\n${HEADER}\n\n,400,D-76,,9,20\n${ROW}`),
    ).toMatchObject([
      { rowNumber: 4, errors: [{ column: 'film', inputError: 'required' }] },
      { rowNumber: 5, status: 'new' },
    ]);
  });

  test('an unquoted decimal comma is an error, not 9 minutes at 75 °F', () => {
    expect(planRows(`${HEADER}\nTri-X,400,D-76,1+1,9,75,`)).toMatchObject([
      { errors: [{ error: 'extraCells' }] },
    ]);
  });

  test('unknown columns are listed', () => {
    const plan = planImport(`${HEADER},Camera\n${ROW},M6`, [], CONTEXT);
    expect(plan.ignoredHeaders).toEqual(['Camera']);
  });

  test('several note columns are joined', () => {
    expect(planCells({ Notes: 'Dense', Remarks: 'Checked' })).toMatchObject({
      combination: { notes: 'Dense\nChecked' },
    });
  });

  test('the EI column wins over the box speed', () => {
    expect(planCells({ ISO: '400', EI: '1600' })).toMatchObject({
      combination: { ei: 1600 },
    });
  });
});

describe('times', () => {
  test.each([
    '9:45',
    '09:45',
    '9.75',
    '9,75',
    '9.75 min',
    '9¾',
    '9m45s',
    '9 min 45',
    "9'45''",
    '585 s',
    '0:09:45',
    '09:45.0',
    '09:45:00',
    '9:45:00 AM',
    '1899-12-30 09:45:00',
  ])('%s is 9:45', cell => {
    expect(planTimes([cell])).toEqual([585]);
  });

  test.each(['1:15:00', '75', '75:00', '1h15', '1.25 h'])(
    '%s is 75 minutes',
    cell => {
      expect(planTimes([cell])).toEqual([4500]);
    },
  );

  test('1:00:00 PM is the 13:00 that was typed', () => {
    expect(planTimes(['1:00:00 PM'])).toEqual([780]);
  });

  test('1:00:00 is ambiguous in a column that a spreadsheet converted', () => {
    expect(planTimes(['09:45:00', '01:00:00'])).toEqual([585, 'ambiguousTime']);
  });

  test('9.30 is refused with both of its readings', () => {
    expect(planCells({ Time: '9.30' })).toMatchObject({
      errors: [{ error: 'ambiguousTime', readings: [570, 558] }],
    });
  });

  test('9.5 is a decimal number on its own', () => {
    expect(planTimes(['9.5'])).toEqual([570]);
  });

  test('9.50 is ambiguous beside 9.45', () => {
    expect(planTimes(['9.50', '9.45', '10'])).toEqual([
      'ambiguousTime',
      'ambiguousTime',
      600,
    ]);
  });

  test('9.50 is ambiguous under a header that names seconds', () => {
    expect(planTimes(['9.50'], 'Time (mm.ss)')).toEqual(['ambiguousTime']);
  });

  test('9.3 is a decimal number beside 9.75', () => {
    expect(planTimes(['9.3', '9.75'])).toEqual([558, 585]);
  });

  test('a header can state seconds', () => {
    expect(planTimes(['585'], 'Time (s)')).toEqual([585]);
  });

  test.each([
    ['0.40625', 'convertedCell'],
    ['0.5', 'convertedCell'],
    ['9-11', 'invalidTime'],
    ['9:75', 'invalidTime'],
    ['585', 'baseSeconds'],
    ['', 'baseSeconds'],
  ])('%j is refused as %s', (cell, code) => {
    expect(planTimes([cell])).toEqual([code]);
  });
});

describe('other cells', () => {
  test.each([
    [{ Temp: '68 °F' }, { baseTempC: 20 }],
    [{ Temp: '68' }, { baseTempC: 20 }],
    [{ Temp: '20ºc' }, { baseTempC: 20 }],
    [{ 'Temp (°F)': '71' }, { baseTempC: 21.7 }],
    [{ 'Temp (°F)': '24 C' }, { baseTempC: 24 }],
    [{ EI: '1,600' }, { ei: 1600 }],
    [{ EI: 'ISO 400/27°' }, { ei: 400 }],
    [{ Dilution: '1:1' }, { dilution: '1:1' }],
    [{ Dilution: '1:01' }, { dilution: '1:1' }],
    [{ Dilution: '01:50:00' }, { dilution: '1:50' }],
    [{ Dilution: '1:31:00 AM' }, { dilution: '1:31' }],
    [{ Dilution: '1:1:100' }, { dilution: '1:1:100' }],
    [{ Dilution: '="1:1"' }, { dilution: '1:1' }],
    [{ Format: 'Planfilm' }, { format: 'sheet' }],
    [{ Process: 'N&B' }, { process: 'bw' }],
    [{ Developer: 'Tetenal C-41' }, { process: 'c41', baseTempC: 38 }],
    [{ Film: '<Ü> 富士 🎞️' }, { film: '<Ü> 富士 🎞️' }],
  ])('%j becomes %j', (cells, expected) => {
    expect(planCells(cells)).toMatchObject({ combination: expected });
  });

  test.each([
    [{ 'Temp (°C)': '68' }, 'implausibleTemperature'],
    [{ Temp: '48' }, 'missingUnit'],
    [{ Temp: '20-24' }, 'invalidTemperature'],
    [{ Temp: '38' }, 'missingProcess'],
    [{ EI: '400/800' }, 'invalidEi'],
    [{ Dilution: '02:40:00' }, 'convertedCell'],
    [{ Dilution: '0.042361111' }, 'convertedCell'],
    [{ Dilution: 'Jan-50' }, 'convertedCell'],
    [{ Format: 'APS' }, 'invalidFormat'],
    [{ Process: 'ECN-2' }, 'invalidProcess'],
  ])('%j is refused as %s', (cells, error) => {
    expect(planCells(cells)).toMatchObject({ errors: [{ error }] });
  });

  test('every value that is not literal is reported for the preview', () => {
    expect(planCells({ Dilution: '1:01', Time: '9.75' })).toMatchObject({
      interpretedCells: [
        { column: 'dilution', text: '1:01' },
        { column: 'time', text: '9.75' },
        { column: 'temperature', text: '' },
      ],
    });
  });
});

describe('duplicates', () => {
  test('a recipe that the library has is skipped, whatever its case', () => {
    const existing = buildCombination({ ...TRI_X, film: 'TRI-X 400' });
    expect(planRows(`${HEADER}\n${ROW}`, [existing])).toMatchObject([
      { status: 'duplicate' },
    ]);
  });

  test('a row that the file repeats is imported once', () => {
    expect(planRows(`${HEADER}\n${ROW}\n${ROW}`)).toMatchObject([
      { status: 'new' },
      { status: 'duplicate' },
    ]);
  });
});

describe('generated files', () => {
  const options = { seed: 20270111, numRuns: 500 };
  const cell = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 8 }),
    fc.stringMatching(/^[0-9:.,+ hms°CF"'-]{0,8}$/),
    fc.constantFrom('constructor', '__proto__', '1e999', '9'.repeat(40)),
  );
  const buildRow = (validCells: string[]) =>
    fc.tuple(
      ...validCells.map(valid =>
        fc.oneof({ arbitrary: fc.constant(valid), weight: 4 }, cell),
      ),
    );

  test('any file yields valid combinations or a FileError', () => {
    const rows = fc.array(buildRow(ROW.split(',')), { maxLength: 4 });
    fc.assert(
      fc.property(buildRow(HEADER.split(',')), rows, (header, body) => {
        try {
          const text = [header, ...body].map(row => row.join(';')).join('\n');
          return listNewCombinations(planImport(text, [], CONTEXT)).every(
            record => combinationInputSchema.safeParse(record).success,
          );
        } catch (error) {
          return error instanceof FileError;
        }
      }),
      options,
    );
  });

  test('any text after a valid header yields a plan or a FileError', () => {
    const body = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string({
        unit: fc.constantFrom(...',,;"\'=\r\n\t 0:9a'),
        maxLength: 60,
      }),
    );
    fc.assert(
      fc.property(body, text => {
        try {
          return planImport(`${HEADER}\n${text}`, [], CONTEXT).rows.length > 0;
        } catch (error) {
          return error instanceof FileError;
        }
      }),
      options,
    );
  });

  test('a note survives being written and imported', () => {
    const note = fc
      .oneof(cell, fc.stringMatching(/^[=@a,;"\n\t ]{0,8}$/))
      .map(text => text.trim())
      .filter(text => !/^'|\ufffd/.test(text));
    fc.assert(
      fc.property(note, fc.boolean(), (notes, usesDecimalComma) => {
        const row = { ...DEFAULT_CELLS, Notes: notes };
        const text = writeCsv(
          [Object.keys(row), Object.values(row)],
          usesDecimalComma,
        );
        expect(planRows(text)).toMatchObject([{ combination: { notes } }]);
      }),
      options,
    );
  });
});
