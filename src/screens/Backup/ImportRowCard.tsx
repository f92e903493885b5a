import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FilmSummary } from '../../components/combination/FilmSummary';
import { FieldError } from '../../components/fields/Field';
import type { Combination } from '../../domain/combination';
import { formatDeveloper } from '../../domain/combinationLabels';
import type { CellReference, RowError } from '../../domain/csv/parseRow';
import type { ImportRow } from '../../domain/csv/planImport';
import { formatDuration } from '../../domain/duration';
import { formatFilmName } from '../../domain/filmName';
import { useFormatters } from '../../hooks/useFormatters';
import { useInputError } from '../../hooks/useInputError';

const MAX_QUOTED_CHARACTER_COUNT = 30;

function truncateText(text: string): string {
  const characters = [...text];
  return characters.length > MAX_QUOTED_CHARACTER_COUNT
    ? `${characters.slice(0, MAX_QUOTED_CHARACTER_COUNT).join('')}…`
    : text;
}

/** One row of the file: the combination that it becomes, or its errors. */
export function ImportRowCard({ row }: { row: ImportRow }) {
  const { t } = useTranslation();
  const { formatTemperature } = useFormatters();
  const translateInputError = useInputError();
  const rowLabel = t('backup.import.row', { rowNumber: row.rowNumber });

  function describeError(error: RowError): string {
    const [first, second] =
      ('error' in error && error.readings?.map(formatDuration)) || [];
    const reason =
      'error' in error
        ? t(`backup.cellErrors.${error.error}`, { first, second })
        : translateInputError(error.inputError);
    if (!error.column) {
      return reason ?? '';
    }
    return t(error.text ? 'backup.import.cell' : 'backup.import.emptyCell', {
      column: t(`backup.columns.${error.column}`),
      text: truncateText(error.text ?? ''),
      reason,
    });
  }

  function describeInterpretation(
    { column, text }: CellReference,
    { baseSeconds, baseTempC, dilution }: Combination,
  ): string {
    const values: Partial<Record<typeof column, string>> = {
      time: formatDuration(baseSeconds),
      temperature: formatTemperature(baseTempC),
      dilution,
    };
    return t(text ? 'backup.import.readAs' : 'backup.import.noTemperature', {
      text,
      value: values[column],
    });
  }

  if (row.status === 'invalid') {
    return (
      <Card style={styles.card}>
        <AppText variant="label">{rowLabel}</AppText>
        <AppText variant="caption" color="secondaryText" numberOfLines={2}>
          {row.cells.filter(Boolean).join(' · ')}
        </AppText>
        {row.errors.map((error, index) => (
          <FieldError key={index} message={describeError(error)} />
        ))}
      </Card>
    );
  }

  const { combination } = row;
  const remarks =
    row.status === 'duplicate'
      ? [t('backup.import.duplicate')]
      : [
          ...row.interpretedCells.map(cell =>
            describeInterpretation(cell, combination),
          ),
          ...(combination.process === 'bw' ? [] : [t('backup.import.colour')]),
        ];
  return (
    <Card style={styles.card}>
      <FilmSummary
        manufacturer={combination.manufacturer}
        ei={combination.ei}
        title={formatFilmName(combination)}
        subtitle={formatDeveloper(combination)}
        time={formatDuration(combination.baseSeconds)}
        temperature={formatTemperature(combination.baseTempC)}
        tags={[
          t(`common.formats.${combination.format}`),
          t(`common.processes.${combination.process}`),
        ]}
      />
      <AppText variant="caption" color="secondaryText">
        {[rowLabel, ...remarks].join(' · ')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 6, paddingVertical: 12 } });
