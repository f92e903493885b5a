import BookX from 'lucide-react-native/icons/book-x';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { loadCatalogue } from '../../redux/catalogue/catalogueThunks';
import { selectCatalogueStatus } from '../../redux/slices/catalogueSlice';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { LoadingRows } from '../LoadingRows';

/** Renders `children` once the catalogue is loaded. */
export function CatalogueGate({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectCatalogueStatus);

  if (status === 'loading') {
    return <LoadingRows />;
  }
  if (status === 'failed') {
    return (
      <EmptyState
        icon={BookX}
        title={t('catalogue.failed.title')}
        message={t('catalogue.failed.message')}
      >
        <Button
          label={t('common.retry')}
          onPress={() => dispatch(loadCatalogue())}
        />
      </EmptyState>
    );
  }
  return children;
}
