import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { SelectRow } from '../../components/rows/SelectRow';
import {
  findPublishedRule,
  PUBLISHED_RULES,
  type PublishedRule,
} from '../../domain/chemistry/publishedRules';
import { formatDeveloper } from '../../domain/combinationLabels';
import { type BatchForm, USER_EDIT } from './useBatchForm';

/** Fills the form from the list of chemistry that has a published rule. */
export function ChemistryChoice({ form }: { form: BatchForm }) {
  const { t } = useTranslation();
  const [developer, dilution] = useWatch({
    control: form.control,
    name: ['developer', 'dilution'],
  });
  const chosenRule = findPublishedRule({ developer, dilution });

  function fillForm(entry: PublishedRule | undefined) {
    if (entry) {
      form.setValue('developer', entry.names[0], USER_EDIT);
      form.setValue('dilution', entry.dilution, USER_EDIT);
      form.setValue('volumeMl', entry.rule.volumeMl, USER_EDIT);
    }
  }

  return (
    <RowCard>
      <SelectRow
        icon={FlaskConical}
        label={t('chemistry.choice.label')}
        description={chosenRule ? undefined : t('chemistry.choice.description')}
        options={PUBLISHED_RULES.map((entry, index) => ({
          value: index,
          label: formatDeveloper({
            developer: entry.names[0],
            dilution: entry.dilution,
          }),
        }))}
        value={chosenRule ? PUBLISHED_RULES.indexOf(chosenRule) : -1}
        onChange={index => fillForm(PUBLISHED_RULES[index])}
      />
    </RowCard>
  );
}
