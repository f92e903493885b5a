import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useTranslation } from 'react-i18next';
import { FilmCard } from '../../components/combination/FilmCard';
import { Touchable } from '../../components/Touchable';
import { formatDeveloperWithLetter } from '../../domain/combinationTraits';
import { formatFilmName } from '../../domain/filmName';
import {
  getDevelopStep,
  type PreparedRun,
} from '../../domain/setup/prepareRun';
import { describeAgitation } from '../../i18n/labels';

interface CombinationCardProps {
  run: PreparedRun;
  onPress: () => void;
}

export function CombinationCard({ run, onPress }: CombinationCardProps) {
  const { t } = useTranslation();
  const { combination } = run.input;
  const { scheme } = getDevelopStep(run);
  const inversion = scheme
    ? describeAgitation(t, scheme)
    : t('common.agitation.none');
  const agitation = run.plan.settings.adjustments.rotary
    ? t('setup.rotary.label')
    : t('setup.agitation', { pattern: inversion });
  return (
    <Touchable accessibilityHint={t('setup.choose')} onPress={onPress}>
      <FilmCard
        manufacturer={combination.manufacturer}
        ei={run.plan.ei}
        title={formatFilmName(combination)}
        subtitle={formatDeveloperWithLetter(combination)}
        caption={agitation}
        icon={ChevronsUpDown}
      />
    </Touchable>
  );
}
