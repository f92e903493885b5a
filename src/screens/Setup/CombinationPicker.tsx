import BookOpen from 'lucide-react-native/icons/book-open';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { SearchableCombinationList } from '../../components/combination/SearchableCombinationList';
import type { SearchScope } from '../../components/combination/useCombinationSearch';
import { SegmentedControl } from '../../components/fields/SegmentedControl';
import { Sheet } from '../../components/overlays/Sheet';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectLibraryCombinations } from '../../redux/library/selectors';
import { chooseCombination } from '../../redux/setup/setupThunks';

export function CombinationPicker({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasLibrary = useAppSelector(selectLibraryCombinations).length > 0;
  const [scope, setScope] = useState<SearchScope>(
    hasLibrary ? 'library' : 'catalogue',
  );
  const [initialQuery, setInitialQuery] = useState('');

  function changeScope(nextScope: SearchScope, query = '') {
    setScope(nextScope);
    setInitialQuery(query);
  }

  return (
    <Sheet isList title={t('setup.choose')} onClose={onClose}>
      {hasLibrary && (
        <SegmentedControl
          label={t('setup.chooseFrom')}
          options={[
            { value: 'library', label: t('common.tabs.Library') },
            { value: 'catalogue', label: t('common.sources.catalogue') },
          ]}
          value={scope}
          onChange={changeScope}
        />
      )}
      <SearchableCombinationList
        key={scope}
        isInSheet
        scope={scope}
        initialQuery={initialQuery}
        renderNoResultActions={query =>
          scope === 'library' && (
            <Button
              icon={BookOpen}
              label={t('library.searchCatalogue')}
              onPress={() => changeScope('catalogue', query)}
            />
          )
        }
        onSelect={combination => {
          dispatch(chooseCombination(combination.id));
          onClose();
        }}
      />
    </Sheet>
  );
}
