import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { SearchableCombinationList } from '../../components/combination/SearchableCombinationList';
import { StackHeader } from '../../components/Headers';
import { OfflineTag } from '../../components/OfflineTag';
import { Screen } from '../../components/Screen';
import { useAppSelector } from '../../hooks/useAppStore';
import { useOpenDetail } from '../../hooks/useOpenDetail';
import type { StackScreenProps } from '../../navigation/routes';
import { selectIsCatalogueOffline } from '../../redux/catalogue/selectors';
import { GUTTER } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

export function CatalogueScreen({
  navigation,
  route,
}: StackScreenProps<'Catalogue'>) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const openDetail = useOpenDetail();
  const isOffline = useAppSelector(selectIsCatalogueOffline);
  return (
    <Screen
      header={
        <StackHeader
          title={t('catalogue.title')}
          actions={isOffline && !isLargeText && <OfflineTag />}
        />
      }
    >
      {isOffline && isLargeText && (
        <View style={styles.offlineLine}>
          <OfflineTag />
        </View>
      )}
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

const styles = StyleSheet.create({
  offlineLine: {
    flexDirection: 'row',
    paddingHorizontal: GUTTER,
    paddingBottom: 4,
  },
});
