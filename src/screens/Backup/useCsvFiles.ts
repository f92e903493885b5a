import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { type CsvCell, writeCsv } from '../../domain/csv/writeCsv';
import { formatDuration } from '../../domain/duration';
import { getDevelopTimes, type LogEntry } from '../../domain/log/logEntry';
import { convertFromCelsius } from '../../domain/temperature';
import { useFormatters } from '../../hooks/useFormatters';
import { usePreference } from '../../hooks/usePreference';
import { translateStepName } from '../../i18n/labels';
import { useLogLabels } from '../Log/useLogLabels';

/** Spreadsheets read `13:00` as thirteen hours, and `0:13:00` as minutes. */
function buildDurationCell(seconds: number): CsvCell {
  const text = formatDuration(seconds);
  return { literal: seconds < 3600 ? `0:${text.padStart(5, '0')}` : text };
}

/** Returns the functions that write CSV files in the user's language and unit. */
export function useCsvFiles() {
  const { t } = useTranslation();
  const [unit] = usePreference('unit');
  const { describeTank, listAdjustments } = useLogLabels();
  const usesDecimalComma = useFormatters().formatNumber(0.5).includes(',');
  const temperatureHeader = `${t('backup.columns.temperature')} (°${unit})`;

  function writeLogCsv(entries: LogEntry[]): string {
    const columns: [string, (entry: LogEntry) => CsvCell][] = [
      [
        t('log.entry.date'),
        ({ date }) => ({ literal: dayjs(date).format('YYYY-MM-DD HH:mm') }),
      ],
      [t('backup.columns.film'), entry => entry.film],
      [t('backup.columns.ei'), entry => entry.ei],
      [t('backup.columns.developer'), entry => entry.developer],
      [t('backup.columns.dilution'), entry => entry.dilution],
      [
        t('backup.columns.time'),
        entry => buildDurationCell(getDevelopTimes(entry).actualSeconds),
      ],
      [temperatureHeader, entry => convertFromCelsius(entry.tempC, unit)],
      [t('log.entry.rolls'), ({ settings }) => settings.rollCount],
      [
        t('log.entry.tank'),
        ({ settings: { tank } }) => (tank ? describeTank(tank) : ''),
      ],
      [t('log.entry.batch'), ({ settings }) => settings.batch?.name ?? ''],
      [
        t('log.entry.adjustments'),
        ({ settings }) => listAdjustments(settings).join(' · '),
      ],
      [
        t('log.entry.times'),
        ({ steps }) =>
          steps
            .map(
              ({ name, actualSeconds }) =>
                `${translateStepName(t, name)} ${formatDuration(actualSeconds)}`,
            )
            .join(' · '),
      ],
      [t('log.entry.note'), entry => entry.note],
    ];
    return writeCsv(
      [
        columns.map(([header]) => header),
        ...entries.map(entry => columns.map(([, getCell]) => getCell(entry))),
      ],
      usesDecimalComma,
    );
  }

  /** The example row is Ilford's published time. */
  function writeTemplateCsv(): string {
    const example: Record<string, CsvCell> = {
      [t('backup.columns.film')]: 'HP5 Plus',
      [t('backup.columns.manufacturer')]: 'Ilford',
      [t('backup.columns.format')]: '35mm',
      [t('backup.columns.ei')]: 400,
      [t('backup.columns.developer')]: 'ID-11',
      [t('backup.columns.dilution')]: '1+1',
      [t('backup.columns.process')]: t('common.processes.bw'),
      [t('backup.columns.time')]: { literal: '13:00' },
      [temperatureHeader]: convertFromCelsius(20, unit),
      [t('backup.columns.notes')]: '',
    };
    return writeCsv(
      [Object.keys(example), Object.values(example)],
      usesDecimalComma,
    );
  }

  return { writeLogCsv, writeTemplateCsv };
}
