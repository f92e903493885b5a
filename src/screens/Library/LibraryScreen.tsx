import BookOpen from 'lucide-react-native/icons/book-open';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { SearchableCombinationList } from '../../components/combination/SearchableCombinationList';
import { TabHeader } from '../../components/Headers';
import { IconButton } from '../../components/IconButton';
import { Screen, ScrollScreen } from '../../components/Screen';
import { useAppSelector } from '../../hooks/useAppStore';
import { useOpenDetail } from '../../hooks/useOpenDetail';
import type { TabScreenProps } from '../../navigation/routes';
import { selectLibraryCombinations } from '../../redux/library/selectors';
import { DraftBanner } from '../CombinationEditor/DraftBanner';
import { DevelopAgainCard } from '../Log/DevelopAgainCard';
import { EmptyLibrary } from './EmptyLibrary';

export function LibraryScreen({ navigation }: TabScreenProps<'Library'>) {
  const { t } = useTranslation();
  const openDetail = useOpenDetail();
  const isEmpty = useAppSelector(
    state => selectLibraryCombinations(state).length === 0,
  );

  const header = (
    <>
      <TabHeader
        title={t('common.tabs.Library')}
        actions={
          <>
            <IconButton
              icon={NotebookText}
              label={t('library.log')}
              onPress={() => navigation.navigate('Log')}
            />
            <IconButton
              icon={BookOpen}
              label={t('catalogue.title')}
              onPress={() => navigation.navigate('Catalogue')}
            />
            <IconButton
              icon={Plus}
              variant="accent"
              label={t('library.newCombination')}
              onPress={() => navigation.navigate('CombinationEditor')}
            />
          </>
        }
      />
      <DraftBanner />
    </>
  );

  if (isEmpty) {
    return (
      <ScrollScreen header={header}>
        <DevelopAgainCard />
        <EmptyLibrary />
      </ScrollScreen>
    );
  }
  return (
    <Screen header={header}>
      <SearchableCombinationList
        scope="library"
        header={<DevelopAgainCard />}
        onSelect={openDetail}
        renderNoResultActions={query => (
          <>
            <Button
              icon={BookOpen}
              label={t('library.searchCatalogue')}
              onPress={() => navigation.navigate('Catalogue', { query })}
            />
            <Button
              icon={Plus}
              variant="secondary"
              label={t('catalogue.noResults.create')}
              onPress={() =>
                navigation.navigate('CombinationEditor', { query })
              }
            />
          </>
        )}
      />
    </Screen>
  );
}
