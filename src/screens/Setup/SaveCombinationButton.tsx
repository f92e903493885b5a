import { useNavigation } from '@react-navigation/native';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { showErrorToast } from '../../components/overlays/showErrorToast';
import { showToast } from '../../components/overlays/toast';
import { formatDuration } from '../../domain/duration';
import { INPUT_LIMITS } from '../../domain/editing/limits';
import { buildAdjustedCombination } from '../../domain/setup/adjustedCombination';
import type { PreparedRun } from '../../domain/setup/prepareRun';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { duplicateToMine } from '../../redux/editor/combinationThunks';
import { selectCatalogueReference } from '../../redux/slices/catalogueSlice';

export function SaveCombinationButton({ run }: { run: PreparedRun }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { schemes } = useAppSelector(selectCatalogueReference);
  const [isSaving, setIsSaving] = useState(false);

  async function saveCombination() {
    const combination = buildAdjustedCombination(
      run,
      schemes.find(scheme => scheme.slug === 'continuous')?.id,
    );
    if (!combination) {
      const message = t('setup.save.outsideLimits', {
        minTime: formatDuration(INPUT_LIMITS.baseSeconds.min),
        maxTime: formatDuration(INPUT_LIMITS.baseSeconds.max),
        maxEi: INPUT_LIMITS.ei.max,
      });
      showToast({ isError: true, message });
      return;
    }
    setIsSaving(true);
    try {
      const combinationId = await dispatch(duplicateToMine(combination));
      showToast({
        message: t(
          run.batch ? 'setup.save.savedWithoutBatch' : 'setup.save.saved',
        ),
        action: {
          label: t('setup.save.open'),
          onPress: () => navigation.navigate('Detail', { combinationId }),
        },
      });
    } catch (error) {
      showErrorToast(error, t);
    } finally {
      setIsSaving(false);
    }
  }

  return (
    <Button
      variant="secondary"
      icon={BookmarkPlus}
      label={t('setup.save.label')}
      isBusy={isSaving}
      onPress={saveCombination}
    />
  );
}
