import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { SearchableCombinationList } from '../../components/combination/SearchableCombinationList';
import { StackHeader } from '../../components/Headers';
import { OfflineTag } from '../../components/OfflineTag';
import { Screen } from '../../components/Screen';
import { useAppSelector } from '../../hooks/useAppStore';
import { useOpenDetail } from '../../hooks/useOpenDetail';
import type { StackScreenProps } from '../../navigation/routes';
import { selectIsCatalogueOffline } from '../../redux/catalogue/selectors';

export function CatalogueScreen({
  navigation,
  route,
}: StackScreenProps<'Catalogue'>) {
  const { t } = useTranslation();
  const openDetail = useOpenDetail();
  const isOffline = useAppSelector(selectIsCatalogueOffline);
  return (
    <Screen
      header={
        <StackHeader
          title={t('catalogue.title')}
          actions={isOffline && <OfflineTag />}
        />
      }
    >
      <SearchableCombinationList
        scope="catalogue"
        initialQuery={route.params?.query}
        onSelect={openDetail}
        renderNoResultActions={query => (
          <Button
            icon={Plus}
            label={t('catalogue.noResults.create')}
            onPress={() => navigation.navigate('CombinationEditor', { query })}
          />
        )}
      />
    </Screen>
  );
}
