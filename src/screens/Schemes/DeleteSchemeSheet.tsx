import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ConfirmFooter } from '../../components/overlays/ConfirmFooter';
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
  // The server refuses a reference to another account's scheme.
  const replacements = personalSchemes.filter(
    ({ id, ownerId }) => id !== scheme.id && ownerId === scheme.ownerId,
  );

  async function confirmDeletion(): Promise<void> {
    await dispatch(deleteScheme(scheme, replacementId));
    onDeleted();
  }

  return (
    <Sheet
      title={t('schemes.delete.title')}
      onClose={onClose}
      footer={
        <ConfirmFooter
          variant="destructive"
          label={t('common.delete')}
          onConfirm={confirmDeletion}
        />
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
          schemes={[...replacements, ...catalogueSchemes]}
          selectedId={replacementId}
          onSelect={setReplacementId}
        />
      )}
    </Sheet>
  );
}
