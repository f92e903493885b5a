import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { Sheet } from '../../components/overlays/Sheet';
import { OptionRow } from '../../components/rows/OptionRow';
import { LinkRow } from '../../components/rows/Row';
import { useAppSelector } from '../../hooks/useAppStore';
import { describeAgitation } from '../../i18n/labels';
import { translateSchemeName } from '../../i18n/schemeNames';
import {
  selectEffectiveScheme,
  selectSortedPersonalSchemes,
} from '../../redux/editor/selectors';
import { selectCatalogueReference } from '../../redux/slices/catalogueSlice';
import { createId } from '../../services/ids';
import { SchemeOptions } from './SchemeOptions';

interface SchemePickerProps {
  schemeId: string | undefined;
  onChange: (schemeId: string | undefined) => void;
  /** Offers the combination's scheme, whose value is undefined. */
  canInherit?: boolean;
  /** A catalogue record cannot reference a personal scheme. */
  isCatalogueOnly: boolean;
  /** The length of the step that a new scheme is previewed on. */
  previewSeconds?: number;
}

/** A row that shows the chosen scheme, and a sheet to choose or create one. */
export function SchemePicker({
  schemeId,
  onChange,
  canInherit = false,
  isCatalogueOnly,
  previewSeconds,
}: SchemePickerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const personalSchemes = useAppSelector(selectSortedPersonalSchemes);
  const catalogueSchemes = useAppSelector(selectCatalogueReference).schemes;
  const scheme = useAppSelector(state =>
    schemeId === undefined ? undefined : selectEffectiveScheme(state, schemeId),
  );
  const [isOpen, setIsOpen] = useState(false);
  // The id given to the scheme editor. It is chosen once a scheme has that id.
  const [pendingId, setPendingId] = useState<string>();

  useEffect(() => {
    if (personalSchemes.some(({ id }) => id === pendingId)) {
      setPendingId(undefined);
      onChange(pendingId);
    }
  }, [personalSchemes, pendingId, onChange]);

  function selectScheme(id: string | undefined): void {
    setIsOpen(false);
    onChange(id);
  }

  function createScheme(): void {
    const id = createId();
    setIsOpen(false);
    setPendingId(id);
    navigation.navigate('SchemeEditor', { schemeId: id, previewSeconds });
  }

  const fallbackLabel = t(
    schemeId === undefined ? 'schemes.inherit' : 'schemes.choose',
  );
  return (
    <>
      <LinkRow
        label={scheme ? translateSchemeName(t, scheme) : fallbackLabel}
        description={
          scheme ? describeAgitation(t, scheme) : t('schemes.changeHint')
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('schemes.choose')}
          onClose={() => setIsOpen(false)}
          footer={
            !isCatalogueOnly && (
              <Button
                variant="secondary"
                icon={Plus}
                label={t('schemes.new')}
                onPress={createScheme}
              />
            )
          }
        >
          {canInherit && (
            <RowCard>
              <OptionRow
                label={t('schemes.inherit')}
                isSelected={schemeId === undefined}
                onPress={() => selectScheme(undefined)}
              />
            </RowCard>
          )}
          <SchemeOptions
            title={t('schemes.mine')}
            schemes={isCatalogueOnly ? [] : personalSchemes}
            selectedId={scheme?.id}
            onSelect={selectScheme}
          />
          <SchemeOptions
            title={t('schemes.makers')}
            schemes={catalogueSchemes}
            selectedId={scheme?.id}
            onSelect={selectScheme}
          />
        </Sheet>
      )}
    </>
  );
}
