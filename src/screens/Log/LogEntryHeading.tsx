import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { FilmTile } from '../../components/combination/FilmTile';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { formatDeveloper } from '../../domain/combinationLabels';
import { formatFilmName } from '../../domain/filmName';
import type { LogEntry } from '../../domain/log/logEntry';
import { useTheme } from '../../theme/theme';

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
  const { isLargeText } = useTheme();
  const { combinationId } = entry;
  const card = (
    <Card style={styles.heading}>
      {!isLargeText && (
        <FilmTile manufacturer={entry.manufacturer} ei={entry.ei} />
      )}
      <View style={styles.names}>
        <AppText variant="heading">{formatFilmName(entry)}</AppText>
        <AppText color="secondaryText">{formatDeveloper(entry)}</AppText>
        {isLargeText && (
          <FilmTile manufacturer={entry.manufacturer} ei={entry.ei} />
        )}
      </View>
      {hasCombination && (
        <Icon icon={ChevronRight} size={18} color="secondaryText" />
      )}
    </Card>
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

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  names: { flex: 1, gap: 2 },
});
