import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Film from 'lucide-react-native/icons/film';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';

export function EmptyLibrary() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <EmptyState
        icon={Film}
        title={t('library.empty.title')}
        message={t('library.empty.message')}
      >
        <Button
          icon={BookOpen}
          label={t('library.empty.browse')}
          onPress={() => navigation.navigate('Catalogue')}
        />
        <Button
          icon={Plus}
          variant="secondary"
          label={t('library.empty.create')}
          onPress={() => navigation.navigate('CombinationEditor')}
        />
      </EmptyState>
      <Button
        isCompact
        variant="plain"
        label={t('library.empty.intro')}
        onPress={() => navigation.navigate('Intro')}
      />
    </>
  );
}
