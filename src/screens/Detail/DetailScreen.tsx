import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ScrollScreen } from '../../components/Screen';
import { useAppSelector } from '../../hooks/useAppStore';
import type { StackScreenProps } from '../../navigation/routes';
import { selectCombinationById } from '../../redux/library/selectors';
import { CombinationActions } from '../CombinationEditor/CombinationActions';
import { DeleteCombinationButton } from '../CombinationEditor/DeleteCombinationButton';
import { CombinationLogSection } from '../Log/CombinationLogSection';
import { AgitationSection } from './AgitationSection';
import { DetailHero, DetailToolbar } from './DetailHero';
import { DetailNotices } from './DetailNotices';
import { DetailTags } from './DetailTags';
import { MissingDetail } from './MissingDetail';
import { NotesSection } from './NotesSection';
import { SaveButton } from './SaveButton';
import { SourceSection } from './SourceSection';
import { StepsSection } from './StepsSection';
import { TimesSection } from './TimesSection';

export function DetailScreen({
  navigation,
  route,
}: StackScreenProps<'Detail'>) {
  const { t } = useTranslation();
  const { combinationId } = route.params;
  const combination = useAppSelector(state =>
    selectCombinationById(state, combinationId),
  );

  function openTimer(tempC?: number) {
    navigation.popTo('Tabs', {
      screen: 'Timer',
      params: { combinationId, tempC },
    });
  }

  if (!combination) {
    return <MissingDetail />;
  }
  return (
    <ScrollScreen
      header={
        <DetailToolbar>
          <SaveButton combination={combination} />
          <CombinationActions combination={combination} />
        </DetailToolbar>
      }
      scrollingHeader={<DetailHero combination={combination} />}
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
      <TimesSection combination={combination} onSelect={openTimer} />
      <AgitationSection combination={combination} />
      <StepsSection combination={combination} />
      <NotesSection combination={combination} />
      <CombinationLogSection combinationId={combination.id} />
      <SourceSection combination={combination} />
      <DeleteCombinationButton combinationId={combinationId} />
    </ScrollScreen>
  );
}
