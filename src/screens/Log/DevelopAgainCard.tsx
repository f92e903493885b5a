import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import {
  formatCombinationTitle,
  formatDeveloper,
} from '../../domain/combinationLabels';
import { getDevelopTimes } from '../../domain/log/logEntry';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectLatestRepeatableEntry } from '../../redux/log/logSelectors';
import { BUTTON_HEIGHT, RADII } from '../../theme/metrics';
import { createStylesHook, useTheme } from '../../theme/theme';
import { FONTS } from '../../theme/typography';
import { useDevelopAgain } from '../Setup/useDevelopAgain';
import { useLogLabels } from './useLogLabels';

/** Opens Timer setup with the settings of the latest run, if there is one. */
export function DevelopAgainCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const developAgain = useDevelopAgain();
  const { describeTime, describeDay } = useLogLabels();
  const entry = useAppSelector(selectLatestRepeatableEntry);
  if (!entry) {
    return null;
  }

  const title = formatCombinationTitle(entry);
  const time = describeTime(
    getDevelopTimes(entry).plannedSeconds,
    entry.settings.tempC,
  );
  const day = describeDay(entry.date);
  return (
    <Touchable
      aria-label={`${t('log.developAgain')}: ${title}, ${time} · ${day}`}
      onPress={() => developAgain(entry.combinationId, entry.settings)}
    >
      <Card isTinted style={styles.card}>
        <View style={styles.texts}>
          <AppText variant="overline" color="accentText">
            {t('log.developAgain')}
          </AppText>
          <View style={styles.names}>
            <AppText variant="heading" numberOfLines={2} style={styles.name}>
              {entry.film}
            </AppText>
            <AppText
              variant="heading"
              numberOfLines={1}
              style={[styles.name, styles.developer]}
            >
              {formatDeveloper(entry)}
            </AppText>
          </View>
          <AppText variant="caption" color="secondaryText">
            {`${time} · ${day.replace(/ /g, '\u00a0')}`}
          </AppText>
        </View>
        {!isLargeText && (
          <View style={styles.play}>
            <Icon isFilled icon={Play} color="onAccent" />
          </View>
        )}
      </Card>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      marginBottom: 10,
      paddingHorizontal: 20,
    },
    texts: { flex: 1, gap: 2 },
    names: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10 },
    name: { flexShrink: 1 },
    developer: { fontFamily: FONTS.regular },
    play: {
      width: BUTTON_HEIGHT,
      height: BUTTON_HEIGHT,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
      backgroundColor: colors.accent,
    },
  }),
);
