import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/overlays/Sheet';
import type { AgitationScheme } from '../../domain/agitationScheme';
import type { Combination } from '../../domain/combination';
import { DEFAULT_SCHEME_ID } from '../../domain/editing/createCombination';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { deleteScheme } from '../../redux/editor/schemeThunks';
import { selectSortedPersonalSchemes } from '../../redux/editor/selectors';
import { selectCatalogueReference } from '../../redux/slices/catalogueSlice';
import { SchemeOptions } from './SchemeOptions';
import { SchemeUsage } from './SchemeUsage';

interface DeleteSchemeSheetProps {
  scheme: AgitationScheme;
  /** The records that use `scheme`. */
  combinations: Combination[];
  onClose: () => void;
  onDeleted: () => void;
}

/** Confirms a deletion, and asks which scheme its combinations take instead. */
export function DeleteSchemeSheet({
  scheme,
  combinations,
  onClose,
  onDeleted,
}: DeleteSchemeSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const personalSchemes = useAppSelector(selectSortedPersonalSchemes);
  const catalogueSchemes = useAppSelector(selectCatalogueReference).schemes;
  const [replacementId, setReplacementId] = useState(DEFAULT_SCHEME_ID);
  const [status, setStatus] = useState<'idle' | 'busy' | 'failed'>('idle');

  async function confirm(): Promise<void> {
    setStatus('busy');
    try {
      await dispatch(deleteScheme(scheme, replacementId));
      onDeleted();
    } catch {
      setStatus('failed');
    }
  }

  return (
    <Sheet
      title={t('schemes.delete.title')}
      onClose={onClose}
      footer={
        <>
          {status === 'failed' && (
            <Banner tone="error" message={t('common.storage.saveFailed')} />
          )}
          <Button
            variant="destructive"
            label={t('common.delete')}
            isBusy={status === 'busy'}
            onPress={confirm}
          />
        </>
      }
    >
      <AppText color="secondaryText">
        {t(
          combinations.length > 0
            ? 'schemes.delete.usedMessage'
            : 'schemes.delete.unusedMessage',
          { name: scheme.name },
        )}
      </AppText>
      <SchemeUsage combinations={combinations} />
      {combinations.length > 0 && (
        <SchemeOptions
          title={t('schemes.delete.replacement')}
          schemes={[
            ...personalSchemes.filter(({ id }) => id !== scheme.id),
            ...catalogueSchemes,
          ]}
          selectedId={replacementId}
          onSelect={setReplacementId}
        />
      )}
    </Sheet>
  );
}
