import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { memo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { RowCard } from '../../components/Card';
import { Sheet } from '../../components/overlays/Sheet';
import { useUndoToast } from '../../components/overlays/useUndoToast';
import { LinkRow } from '../../components/rows/Row';
import type { ColourKit } from '../../domain/catalogue';
import { formatDuration } from '../../domain/duration';
import { chooseKit } from '../../domain/editing/choices';
import { pickChangedValues } from '../../domain/editing/combinationValues';
import { sum } from '../../domain/numbers';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectEditingContext } from '../../redux/editor/selectors';
import { selectCatalogueReference } from '../../redux/slices/catalogueSlice';
import type { FormHandles } from './useCombinationForm';

/** Offers the published steps of the kits for the chosen colour process. */
export const KitOffer = memo(function KitOfferContent({
  control,
  getValues,
  applyChanges,
}: FormHandles) {
  const { t } = useTranslation();
  const context = useAppSelector(selectEditingContext);
  const reference = useAppSelector(selectCatalogueReference);
  const showUndoToast = useUndoToast();
  const [isOpen, setIsOpen] = useState(false);
  const process = useWatch({ control, name: 'process' });
  const kits = reference.kits.filter(kit => kit.process === process);
  if (kits.length === 0) {
    return null;
  }

  function applyKit(kit: ColourKit): void {
    const values = getValues();
    const changes = chooseKit(values, kit, { ...context, reference });
    const undoChanges = pickChangedValues({ ...values, ...changes }, values);
    setIsOpen(false);
    applyChanges(changes);
    showUndoToast(t('editor.kit.applied', { name: kit.developer }), () =>
      applyChanges(undoChanges),
    );
  }

  return (
    <>
      <Banner
        icon={FlaskConical}
        message={t('editor.kit.offer', {
          process: t(`common.processes.${process}`),
        })}
        action={{
          label: t('editor.kit.choose'),
          onPress: () => setIsOpen(true),
        }}
      />
      {isOpen && (
        <Sheet title={t('editor.kit.choose')} onClose={() => setIsOpen(false)}>
          <AppText color="secondaryText">{t('editor.kit.replaces')}</AppText>
          <RowCard>
            {kits.map(kit => (
              <LinkRow
                key={kit.developer}
                label={kit.developer}
                description={t('editor.steps.summary', {
                  count: kit.steps.length,
                  total: formatDuration(
                    sum(kit.steps.map(step => step.seconds)),
                  ),
                })}
                onPress={() => applyKit(kit)}
              />
            ))}
          </RowCard>
        </Sheet>
      )}
    </>
  );
});
