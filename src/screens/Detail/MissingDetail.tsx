import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CatalogueGate } from '../../components/combination/CatalogueGate';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/Headers';
import { ScrollScreen } from '../../components/Screen';

/** The record counts as missing only once the catalogue is loaded. */
export function MissingDetail() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollScreen header={<StackHeader title={t('detail.title')} />}>
      <CatalogueGate>
        <EmptyState
          icon={SearchX}
          title={t('detail.missing.title')}
          message={t('detail.missing.message')}
        >
          <Button
            label={t('library.empty.browse')}
            onPress={() => navigation.navigate('Catalogue')}
          />
        </EmptyState>
      </CatalogueGate>
    </ScrollScreen>
  );
}
