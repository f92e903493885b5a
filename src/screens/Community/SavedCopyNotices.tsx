import { useIsFocused } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { showErrorToast } from '../../components/overlays/showErrorToast';
import { showToast } from '../../components/overlays/toast';
import type { Combination } from '../../domain/combination';
import { formatCombinationTitle } from '../../domain/combinationLabels';
import {
  findRecipeChanges,
  type Recipe,
  type TimeChange,
} from '../../domain/community/recipeChanges';
import { formatDuration } from '../../domain/duration';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { translateStepName } from '../../i18n/labels';
import { acceptAuthorUpdate } from '../../redux/library/libraryThunks';
import { useLatestVersion } from './useLatestVersion';

function UpdateNotice({ saved, update }: { saved: Recipe; update: Recipe }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatTemperature } = useFormatters();
  const changes = findRecipeChanges(saved, update);

  function describeTimeChange(change: TimeChange): string {
    const [oldTime, newTime] = [change.oldSeconds, change.newSeconds].map(
      seconds =>
        seconds === undefined
          ? t('community.update.noTime')
          : formatDuration(seconds),
    );
    const subject =
      'tempC' in change
        ? t('community.update.developAt', {
            temperature: formatTemperature(change.tempC),
          })
        : translateStepName(t, change.stepName);
    return t('community.update.time', { subject, oldTime, newTime });
  }

  function acceptUpdate(): void {
    dispatch(acceptAuthorUpdate(saved.combination.id)).then(
      () => showToast({ message: t('community.update.accepted') }),
      error => showErrorToast(error, t),
    );
  }

  const lines = [
    changes?.hasMaterialChange &&
      t('community.update.materials', {
        title: formatCombinationTitle(update.combination),
        ei: update.combination.ei,
      }),
    ...(changes?.times.map(describeTimeChange) ?? []),
    changes?.hasMethodChange && t('community.update.method'),
    t('community.update.explanation'),
  ];
  return (
    <Banner
      icon={TriangleAlert}
      title={t('community.update.title')}
      message={lines.filter(Boolean).join('\n')}
      action={{ label: t('community.update.accept'), onPress: acceptUpdate }}
    />
  );
}

/** Says that the author has changed or withdrawn a saved community record. */
export function SavedCopyNotices({
  combination,
}: {
  combination: Combination;
}) {
  const { t } = useTranslation();
  const saved = useAppSelector(
    state => state.library.savedById[combination.id],
  );
  if (!saved || combination.source !== 'community') {
    return null;
  }
  return (
    <>
      {saved.update && <UpdateNotice saved={saved} update={saved.update} />}
      {!combination.shared && (
        <Banner
          icon={EyeOff}
          title={t('community.withdrawn.title')}
          message={t('community.withdrawn.savedCopy')}
        />
      )}
    </>
  );
}

/** `SavedCopyNotices` for Timer setup, which first asks for the latest version. */
export function AuthorChangeCheck({
  combination,
}: {
  combination: Combination;
}) {
  const isFocused = useIsFocused();
  useLatestVersion(
    combination.id,
    isFocused && combination.source === 'community',
  );
  return <SavedCopyNotices combination={combination} />;
}
