import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { Row } from '../../components/rows/Row';
import { Section } from '../../components/Section';
import { Tag } from '../../components/Tag';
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

function listDistinct(values: (string | undefined)[]): string[] {
  return [...new Set(values)]
    .flatMap(value => value || [])
    .filter(value => !PLACEHOLDERS.includes(value))
    .sort();
}

function ProjectRow({
  address,
  licence,
}: {
  address: string;
  licence?: string;
}) {
  return (
    <Row
      label={address.slice(address.lastIndexOf('/') + 1)}
      description={address}
      control={licence ? <Tag label={licence} /> : undefined}
    />
  );
}

export function DataCredits() {
  const { t } = useTranslation();
  const { sources } = useAppSelector(selectCatalogueReference);
  const listLicences = (address: string) =>
    listDistinct(
      sources
        .filter(source => source.transcribedBy === address)
        .map(source => source.transcriptionLicence),
    );
  return (
    <>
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
        </RowCard>
      </Section>
      <Section title={t('settings.about.transcribers')}>
        <RowCard>
          {listDistinct(sources.map(source => source.transcribedBy)).map(
            address => (
              <ProjectRow
                key={address}
                address={address}
                licence={listLicences(address).join(', ')}
              />
            ),
          )}
        </RowCard>
      </Section>
      <Section title={t('settings.about.figures')}>
        <RowCard>
          {FIGURE_TRANSCRIBERS.map(address => (
            <ProjectRow key={address} address={address} />
          ))}
        </RowCard>
      </Section>
    </>
  );
}
