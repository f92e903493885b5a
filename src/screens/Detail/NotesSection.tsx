import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import type { Combination } from '../../domain/combination';

export function NotesSection({ combination }: { combination: Combination }) {
  const { t } = useTranslation();
  const notes = [combination.notes, combination.publication?.notes]
    .filter(Boolean)
    .join('\n\n');
  if (notes === '') {
    return null;
  }
  return (
    <Section title={t('detail.notes')}>
      <Card>
        <AppText selectable>{notes}</AppText>
      </Card>
    </Section>
  );
}
