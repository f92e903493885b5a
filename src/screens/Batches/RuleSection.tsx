import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Section } from '../../components/Section';
import {
  getDefaultRule,
  ruleInputSchema,
} from '../../domain/chemistry/batchInput';
import { findPublishedRule } from '../../domain/chemistry/publishedRules';
import { isValidVolume } from '../../domain/chemistry/volume';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectCatalogueReference } from '../../redux/slices/catalogueSlice';
import { RuleFields } from './RuleFields';
import { RuleTable } from './RuleTable';
import type { BatchForm } from './useBatchForm';

export function RuleSection({ form: { control } }: { form: BatchForm }) {
  const { t } = useTranslation();
  const { sources } = useAppSelector(selectCatalogueReference);
  const { field } = useController({ control, name: 'ownRule' });
  const [developer, dilution, volumeMl, developedRollCount] = useWatch({
    control,
    name: ['developer', 'dilution', 'volumeMl', 'developedRollCount'],
  });
  const ownRule = field.value;
  const published = findPublishedRule({ developer, dilution });
  const rule = ownRule
    ? ruleInputSchema.safeParse(ownRule).data
    : published?.rule;

  function describePublishedRule(): string {
    if (!published) {
      return t('chemistry.rule.none');
    }
    const source = sources.find(({ id }) => id === published.sourceId);
    const notes = (published.notes ?? []).map(note =>
      t(`chemistry.rule.notes.${note}`),
    );
    const credits = source
      ? [
          t('chemistry.rule.source', { ...source }),
          source.transcribedBy &&
            t('chemistry.rule.transcribedBy', { name: source.transcribedBy }),
        ]
      : [];
    return [...notes, ...credits].filter(Boolean).join(' ');
  }

  function startOwnRule() {
    const defaultRule = getDefaultRule({ developer, dilution });
    field.onChange(published ? defaultRule : { ...defaultRule, volumeMl });
  }

  const table = rule && isValidVolume(volumeMl) && (
    <RuleTable usage={{ rule, volumeMl, developedRollCount }} />
  );
  const title = t('chemistry.rule.title');
  if (ownRule) {
    // The table is absent while a field is invalid, so it follows the fields.
    return (
      <>
        <Section title={title} footnote={t('chemistry.rule.own')} />
        <RuleFields rule={ownRule} onChange={field.onChange} />
        {table}
        <Button
          isCompact
          variant="secondary"
          icon={RotateCcw}
          label={t(
            published ? 'chemistry.rule.usePublished' : 'chemistry.rule.remove',
          )}
          onPress={() => field.onChange(null)}
        />
      </>
    );
  }
  return (
    <>
      <Section title={title} footnote={describePublishedRule()}>
        {table}
      </Section>
      <Button
        isCompact
        variant="secondary"
        icon={Pencil}
        label={t('chemistry.rule.enterOwn')}
        onPress={startOwnRule}
      />
    </>
  );
}
