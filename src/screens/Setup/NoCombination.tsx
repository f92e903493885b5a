import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CatalogueGate } from '../../components/combination/CatalogueGate';
import { EmptyState } from '../../components/EmptyState';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectSetupDraft } from '../../redux/slices/setupSlice';

/** Shown before the first choice, and when the chosen record is absent. */
export function NoCombination({ onChoose }: { onChoose: () => void }) {
  const { t } = useTranslation();
  const wasChosen = useAppSelector(selectSetupDraft) !== null;
  const state = wasChosen ? 'removed' : 'empty';
  return (
    <CatalogueGate>
      <EmptyState
        icon={wasChosen ? CircleAlert : Timer}
        title={t(`setup.${state}.title`)}
        message={t(`setup.${state}.message`)}
      >
        <Button label={t('setup.choose')} onPress={onChoose} />
      </EmptyState>
    </CatalogueGate>
  );
}
