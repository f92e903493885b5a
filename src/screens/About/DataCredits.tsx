import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { Row } from '../../components/rows/Row';
import { Section } from '../../components/Section';
import type { SourceDocument } from '../../domain/catalogue';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectCatalogueReference } from '../../redux/slices/catalogueSlice';

/** The public projects that transcribed the tank, dilution and re-use figures. */
const FIGURE_TRANSCRIBERS = [
  'github.com/VardanMelkonyan/drktimes',
  'github.com/narrowstacks/dorkroom',
  'github.com/Panolix/DarkroomPro',
  'github.com/aradnac/Darkroom',
];

/** The values of `sources.csv` for a column that does not apply. */
const PLACEHOLDERS = ['various', 'none stated'];

function listDistinct(values: string[]): string[] {
  return [...new Set(values)]
    .filter(value => !PLACEHOLDERS.includes(value))
    .sort();
}

function describeTranscriber({
  transcribedBy,
  transcriptionLicence,
}: SourceDocument): string[] {
  if (!transcribedBy) {
    return [];
  }
  const hasLicence =
    transcriptionLicence && !PLACEHOLDERS.includes(transcriptionLicence);
  return [
    hasLicence ? `${transcribedBy} (${transcriptionLicence})` : transcribedBy,
  ];
}

export function DataCredits() {
  const { t } = useTranslation();
  const { sources } = useAppSelector(selectCatalogueReference);
  return (
    <Section
      title={t('settings.about.dataTitle')}
      footnote={t('settings.about.data')}
    >
      <RowCard>
        <Row
          label={t('settings.about.publishers')}
          description={listDistinct(
            sources.map(source => source.publisher),
          ).join(', ')}
        />
        <Row
          label={t('settings.about.transcribers')}
          description={listDistinct(sources.flatMap(describeTranscriber)).join(
            '\n',
          )}
        />
        <Row
          label={t('settings.about.figures')}
          description={FIGURE_TRANSCRIBERS.join('\n')}
        />
      </RowCard>
    </Section>
  );
}
