import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/Headers';
import { ScrollScreen } from '../../components/Screen';

export function MissingRecord() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollScreen header={<StackHeader title={t('editor.editTitle')} />}>
      <EmptyState
        icon={SearchX}
        title={t('editor.notFoundTitle')}
        message={t('editor.notFoundMessage')}
      >
        <Button label={t('common.close')} onPress={navigation.goBack} />
      </EmptyState>
    </ScrollScreen>
  );
}
