import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/Headers';
import { ScrollScreen } from '../../components/Screen';

export function MissingRecord() {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<StackHeader title={t('editor.editTitle')} />}>
      <EmptyState
        icon={SearchX}
        title={t('editor.notFoundTitle')}
        message={t('editor.notFoundMessage')}
      />
    </ScrollScreen>
  );
}
