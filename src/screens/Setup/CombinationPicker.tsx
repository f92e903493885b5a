import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchableCombinationList } from '../../components/combination/SearchableCombinationList';
import { SegmentedControl } from '../../components/fields/SegmentedControl';
import { Sheet } from '../../components/overlays/Sheet';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectLibraryCombinations } from '../../redux/library/selectors';
import { chooseCombination } from '../../redux/setup/setupThunks';

export function CombinationPicker({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasLibrary = useAppSelector(selectLibraryCombinations).length > 0;
  const [scope, setScope] = useState<'library' | 'catalogue'>(
    hasLibrary ? 'library' : 'catalogue',
  );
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
          onChange={setScope}
        />
      )}
      <SearchableCombinationList
        key={scope}
        isInSheet
        scope={scope}
        onSelect={combination => {
          dispatch(chooseCombination(combination.id));
          onClose();
        }}
      />
    </Sheet>
  );
}
