import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { FilmCard } from '../../components/combination/FilmCard';
import { Touchable } from '../../components/Touchable';
import { formatDeveloper } from '../../domain/combinationLabels';
import { formatFilmName } from '../../domain/filmName';
import type { LogEntry } from '../../domain/log/logEntry';

interface LogEntryHeadingProps {
  entry: LogEntry;
  hasCombination: boolean;
}

/** Names the entry's combination, and opens it while it exists. */
export function LogEntryHeading({
  entry,
  hasCombination,
}: LogEntryHeadingProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { combinationId } = entry;
  const card = (
    <FilmCard
      manufacturer={entry.manufacturer}
      ei={entry.ei}
      title={formatFilmName(entry)}
      subtitle={formatDeveloper(entry)}
      icon={hasCombination ? ChevronRight : undefined}
    />
  );
  return hasCombination ? (
    <Touchable
      accessibilityHint={t('log.entry.openCombination')}
      onPress={() =>
        navigation.navigate('Detail', { combinationId }, { pop: true })
      }
    >
      {card}
    </Touchable>
  ) : (
    <>
      {card}
      <Banner message={t('log.entry.combinationMissing')} />
    </>
  );
}
