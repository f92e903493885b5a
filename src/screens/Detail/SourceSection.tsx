import type { TFunction } from 'i18next';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { LinkRow, Row } from '../../components/rows/Row';
import { Section } from '../../components/Section';
import type { SourceDocument } from '../../domain/catalogue';
import type { Combination } from '../../domain/combination';
import { listCitedPages } from '../../domain/listedTimes';
import { useAppSelector } from '../../hooks/useAppStore';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { selectCatalogueReference } from '../../redux/slices/catalogueSlice';

function SourceRow({
  source,
  pages,
}: {
  source: SourceDocument;
  pages: string[];
}) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { publisher, edition, url } = source;
  const citation = [
    publisher,
    edition,
    pages.length > 0 && t('detail.source.page', { pages: pages.join(', ') }),
  ];
  const rowProps = {
    icon: FileText,
    label: source.title,
    description: citation.filter(Boolean).join(' · '),
  };

  if (!url) {
    return <Row {...rowProps} />;
  }
  return (
    <LinkRow
      {...rowProps}
      trailing={<Icon icon={ExternalLink} size={18} color="secondaryText" />}
      onPress={() => openUrl(url)}
    />
  );
}

function listCredits(
  t: TFunction,
  { transcribedBy: name, transcriptionLicence: licence }: SourceDocument,
): string[] {
  if (!name) {
    return [];
  }
  return [
    licence
      ? t('detail.source.transcribedWithLicence', { name, licence })
      : t('detail.source.transcribedBy', { name }),
  ];
}

/** Names the documents that a catalogue record's times come from. */
export function SourceSection({ combination }: { combination: Combination }) {
  const { t } = useTranslation();
  const { sources } = useAppSelector(selectCatalogueReference);
  const { publication } = combination;
  const citations = [...listCitedPages(combination)].flatMap(([id, pages]) => {
    const source = sources.find(candidate => candidate.id === id);
    return source ? [{ source, pages: [...pages] }] : [];
  });

  if (!publication || (citations.length === 0 && !publication.citation)) {
    return null;
  }
  const footnotes = new Set([
    t(
      publication.byManufacturer
        ? 'detail.source.byManufacturer'
        : 'detail.source.byOthers',
    ),
    ...citations.flatMap(({ source }) => listCredits(t, source)),
  ]);
  return (
    <Section
      title={t('detail.source.title')}
      footnote={[...footnotes].join(' ')}
    >
      <RowCard>
        {citations.map(citation => (
          <SourceRow key={citation.source.id} {...citation} />
        ))}
        {publication.citation ? (
          <Row icon={FileText} label={publication.citation} />
        ) : null}
      </RowCard>
    </Section>
  );
}
