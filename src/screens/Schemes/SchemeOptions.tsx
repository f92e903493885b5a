import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { OptionRow } from '../../components/rows/OptionRow';
import { Section } from '../../components/Section';
import type { AgitationScheme } from '../../domain/agitationScheme';
import { describeAgitation } from '../../i18n/labels';
import { translateSchemeName } from '../../i18n/schemeNames';

interface SchemeOptionsProps {
  title: string;
  schemes: AgitationScheme[];
  selectedId: string | undefined;
  onSelect: (schemeId: string) => void;
}

/** A titled group of schemes to choose from. Empty without `schemes`. */
export function SchemeOptions({
  title,
  schemes,
  selectedId,
  onSelect,
}: SchemeOptionsProps) {
  const { t } = useTranslation();
  if (schemes.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <RowCard>
        {schemes.map(scheme => (
          <OptionRow
            key={scheme.id}
            label={translateSchemeName(t, scheme)}
            description={describeAgitation(t, scheme)}
            isSelected={scheme.id === selectedId}
            onPress={() => onSelect(scheme.id)}
          />
        ))}
      </RowCard>
    </Section>
  );
}
