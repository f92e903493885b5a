import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { LinkRow } from '../../components/rows/Row';
import { Section } from '../../components/Section';
import { getDevelopTimes } from '../../domain/log/logEntry';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { selectLogEntriesOf } from '../../redux/log/logSelectors';
import { useLogLabels } from './useLogLabels';

const INITIAL_ROW_COUNT = 3;
const ADDED_ROW_COUNT = 20;

/** The log entries of one combination, if it has any. */
export function CombinationLogSection({
  combinationId,
}: {
  combinationId: string;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { describeTime } = useLogLabels();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const entries = useAppSelector(state =>
    selectLogEntriesOf(state, combinationId),
  );
  if (entries.length === 0) {
    return null;
  }

  return (
    <Section title={t('log.yourRuns')}>
      <RowCard>
        {entries.slice(0, rowCount).map(entry => (
          <LinkRow
            key={entry.id}
            label={formatDate(entry.date)}
            value={describeTime(
              getDevelopTimes(entry).actualSeconds,
              entry.tempC,
            )}
            description={entry.note || undefined}
            onPress={() =>
              navigation.navigate('LogEntry', { entryId: entry.id })
            }
          />
        ))}
      </RowCard>
      {entries.length > rowCount && (
        <Button
          isCompact
          variant="plain"
          icon={ChevronDown}
          label={t('log.showEarlier')}
          onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)}
        />
      )}
    </Section>
  );
}
