import { useIsFocused } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileClock from 'lucide-react-native/icons/file-clock';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { SearchableCombinationList } from '../../components/combination/SearchableCombinationList';
import { StackHeader } from '../../components/Headers';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import type { Combination } from '../../domain/combination';
import { useAppSelector } from '../../hooks/useAppStore';
import type { StackScreenProps } from '../../navigation/routes';
import { selectIsCatalogueOffline } from '../../redux/catalogue/selectors';
import { selectDrafts } from '../../redux/slices/editorSlice';
import type { RootState } from '../../redux/types';
import { CuratorGate } from './CuratorGate';

function selectCatalogueDraft(state: RootState) {
  return Object.values(selectDrafts(state)).find(
    ({ target, combinationId }) =>
      target === 'catalogue' &&
      (combinationId === undefined ||
        combinationId in state.catalogue.recordsById),
  );
}

export function CatalogueAdminScreen({
  navigation,
}: StackScreenProps<'CatalogueAdmin'>) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isOffline = useAppSelector(selectIsCatalogueOffline);
  const draft = useAppSelector(state =>
    isFocused ? selectCatalogueDraft(state) : undefined,
  );
  const openEditor = useCallback(
    (params?: { combinationId?: string; query?: string }) =>
      navigation.navigate('CombinationEditor', {
        ...params,
        target: 'catalogue',
      }),
    [navigation],
  );
  const editRecord = useCallback(
    ({ id }: Combination) => openEditor({ combinationId: id }),
    [openEditor],
  );

  function renderNotice() {
    if (draft) {
      return (
        <Banner
          icon={FileClock}
          message={t('editor.draft.title')}
          action={{
            label: t('editor.draft.resume'),
            onPress: () => openEditor({ combinationId: draft.combinationId }),
          }}
        />
      );
    }
    return isOffline ? (
      <Banner
        icon={CloudOff}
        title={t('common.offline')}
        message={t('curation.admin.offline')}
      />
    ) : (
      <Banner message={t('curation.admin.hint')} />
    );
  }

  return (
    <CuratorGate title={t('curation.admin.title')}>
      <Screen
        header={
          <StackHeader
            title={t('curation.admin.title')}
            actions={
              <IconButton
                icon={Plus}
                variant="accent"
                label={t('curation.admin.add')}
                onPress={() => openEditor()}
              />
            }
          />
        }
      >
        <SearchableCombinationList
          scope="catalogue"
          header={renderNotice()}
          onSelect={editRecord}
          renderNoResultActions={query => (
            <Button
              icon={Plus}
              label={t('curation.admin.addMissing')}
              onPress={() => openEditor({ query })}
            />
          )}
        />
      </Screen>
    </CuratorGate>
  );
}
