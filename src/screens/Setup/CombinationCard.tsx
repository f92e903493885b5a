import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FilmTile } from '../../components/combination/FilmTile';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { formatDeveloperWithLetter } from '../../domain/combinationTraits';
import { formatFilmName } from '../../domain/filmName';
import {
  getDevelopStep,
  type PreparedRun,
} from '../../domain/setup/prepareRun';
import { describeAgitation } from '../../i18n/labels';
import { useTheme } from '../../theme/theme';

interface CombinationCardProps {
  run: PreparedRun;
  onPress: () => void;
}

export function CombinationCard({ run, onPress }: CombinationCardProps) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { combination } = run.input;
  const { scheme } = getDevelopStep(run);
  const inversion = scheme
    ? describeAgitation(t, scheme)
    : t('common.agitation.none');
  const agitation = run.plan.settings.adjustments.rotary
    ? t('setup.rotary.label')
    : t('setup.agitation', { pattern: inversion });
  const names = (
    <View>
      <AppText variant="subheading">{formatFilmName(combination)}</AppText>
      <AppText>{formatDeveloperWithLetter(combination)}</AppText>
    </View>
  );
  return (
    <Touchable accessibilityHint={t('setup.choose')} onPress={onPress}>
      <Card style={styles.card}>
        {isLargeText && names}
        <View style={styles.row}>
          <FilmTile manufacturer={combination.manufacturer} ei={run.plan.ei} />
          <View style={styles.texts}>
            {!isLargeText && names}
            <AppText variant="caption" color="secondaryText">
              {agitation}
            </AppText>
          </View>
          <Icon icon={ChevronsUpDown} size={20} />
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingVertical: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
});
