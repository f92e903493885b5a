import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { loadCatalogue } from '../../redux/catalogue/catalogueThunks';
import { selectCatalogueStatus } from '../../redux/slices/catalogueSlice';
import { selectSetupDraft } from '../../redux/slices/setupSlice';

/** Shown before the first choice, and when the chosen record is absent. */
export function NoCombination({ onChoose }: { onChoose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const wasChosen = useAppSelector(selectSetupDraft) !== null;
  const hasLoadFailed = useAppSelector(selectCatalogueStatus) === 'failed';
  const absence = hasLoadFailed ? 'failed' : 'removed';
  const state = wasChosen ? absence : 'empty';
  const canRetry = state === 'failed';
  return (
    <EmptyState
      icon={wasChosen ? CircleAlert : Timer}
      title={t(`setup.${state}.title`)}
      message={t(`setup.${state}.message`)}
    >
      {canRetry && (
        <Button
          label={t('common.retry')}
          onPress={() => dispatch(loadCatalogue())}
        />
      )}
      <Button
        label={t('setup.choose')}
        variant={canRetry ? 'secondary' : 'primary'}
        onPress={onChoose}
      />
    </EmptyState>
  );
}
