import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { BelowFold } from '../../components/BelowFold';
import { Button } from '../../components/Button';
import { showErrorToast } from '../../components/overlays/showErrorToast';
import { showToast } from '../../components/overlays/toast';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import type { StackScreenProps } from '../../navigation/routes';
import { saveToLibrary } from '../../redux/library/libraryThunks';
import {
  selectCombinationById,
  selectIsSaved,
} from '../../redux/library/selectors';
import { chooseCombination } from '../../redux/setup/setupThunks';
import { selectShareUrl } from '../../redux/slices/communitySlice';
import { CombinationActions } from '../CombinationEditor/CombinationActions';
import { DeleteCombinationButton } from '../CombinationEditor/DeleteCombinationButton';
import { useLatestVersion } from '../Community/useLatestVersion';
import { CombinationLogSection } from '../Log/CombinationLogSection';
import { SendButton } from '../Photos/SendButton';
import { AgitationSection } from './AgitationSection';
import { AuthorSection } from './AuthorSection';
import { CommunityTimesSection } from './CommunityTimesSection';
import { DetailFrame } from './DetailFrame';
import { DetailNotices } from './DetailNotices';
import { DetailPhotos } from './DetailPhotos';
import { DetailTags } from './DetailTags';
import { MissingDetail } from './MissingDetail';
import { NotesSection } from './NotesSection';
import { PublishedComparisonCard } from './PublishedComparisonCard';
import { RatingSection } from './RatingSection';
import { SaveButton } from './SaveButton';
import { SharingSection } from './SharingSection';
import { SourceSection } from './SourceSection';
import { StepsSection } from './StepsSection';
import { TimesSection } from './TimesSection';

export function DetailScreen({
  navigation,
  route,
}: StackScreenProps<'Detail'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { combinationId } = route.params;
  const combination = useAppSelector(state =>
    selectCombinationById(state, combinationId),
  );
  const isSaved = useAppSelector(state => selectIsSaved(state, combinationId));
  const shareUrl = useAppSelector(state =>
    selectShareUrl(state, combinationId),
  );
  const isPrivate = combination?.source === 'mine' && !combination.shared;
  const request = useLatestVersion(combinationId, !isPrivate);

  function openTimer(tempC?: number) {
    // A saved copy cannot change or disappear between setup and the next run.
    if (combination?.source === 'community' && !isSaved) {
      dispatch(saveToLibrary(combination)).then(
        () => showToast({ message: t('detail.saved') }),
        error => showErrorToast(error, t),
      );
    }
    dispatch(chooseCombination(combinationId, tempC));
    navigation.popTo('Tabs', { screen: 'Timer' });
  }

  if (!combination) {
    return <MissingDetail request={request} />;
  }
  return (
    <DetailFrame
      combination={combination}
      actions={
        <>
          <SaveButton combination={combination} />
          <CombinationActions combination={combination} />
        </>
      }
      footer={
        <Button
          icon={Play}
          isIconFilled
          label={t('detail.startTimer')}
          onPress={() => openTimer()}
        />
      }
    >
      <DetailTags combination={combination} />
      <DetailNotices combination={combination} />
      {combination.source === 'community' && (
        <PublishedComparisonCard combination={combination} />
      )}
      <TimesSection combination={combination} onSelect={openTimer} />
      <BelowFold>
        <DetailPhotos combination={combination} />
        <AgitationSection combination={combination} />
        <StepsSection combination={combination} />
        <NotesSection combination={combination} />
        <CombinationLogSection combinationId={combination.id} />
        <SharingSection combination={combination} />
        <RatingSection combination={combination} />
        {combination.source === 'catalogue' && (
          <CommunityTimesSection combination={combination} />
        )}
        <SourceSection combination={combination} />
        <AuthorSection combination={combination} />
        <SendButton combination={combination} shareUrl={shareUrl} />
        <DeleteCombinationButton combinationId={combinationId} />
      </BelowFold>
    </DetailFrame>
  );
}
