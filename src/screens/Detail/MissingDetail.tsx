import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CatalogueGate } from '../../components/combination/CatalogueGate';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/Headers';
import { LoadingRows } from '../../components/LoadingRows';
import { ScrollScreen } from '../../components/Screen';
import { RequestFailure } from '../Community/RequestFailure';
import type { useLatestVersion } from '../Community/useLatestVersion';

/** The record counts as missing once the catalogue and the server both lack it. */
export function MissingDetail({
  request,
}: {
  request: ReturnType<typeof useLatestVersion>;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function renderContent() {
    if (request.isLoading) {
      return <LoadingRows />;
    }
    if (request.error !== undefined) {
      return (
        <RequestFailure
          error={request.error}
          offlineMessage={t('community.offline.detail')}
          onRetry={request.retry}
        />
      );
    }
    return (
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
    );
  }

  return (
    <ScrollScreen header={<StackHeader title={t('detail.title')} />}>
      <CatalogueGate>{renderContent()}</CatalogueGate>
    </ScrollScreen>
  );
}
