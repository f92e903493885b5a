import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { Sheet } from '../../components/overlays/Sheet';
import { OptionRow } from '../../components/rows/OptionRow';
import { LinkRow } from '../../components/rows/Row';
import type { Batch } from '../../domain/chemistry/batch';
import type { PreparedRun } from '../../domain/setup/prepareRun';
import { useAppDispatch } from '../../hooks/useAppStore';
import { chooseBatch } from '../../redux/setup/setupThunks';
import { describeUsage } from '../Batches/batchLabels';

export function BatchRow({ run }: { run: PreparedRun }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { batch: chosenBatch, usableBatches } = run;
  const { developer, dilution } = run.plan;

  function selectBatch(batch: Batch | null) {
    setIsSheetOpen(false);
    dispatch(chooseBatch(batch));
  }

  function createBatch() {
    setIsSheetOpen(false);
    navigation.navigate('BatchEditor', { developer, dilution });
  }

  return (
    <>
      <LinkRow
        label={t('setup.batch.label')}
        value={chosenBatch?.name ?? t('setup.batch.fresh')}
        description={
          chosenBatch
            ? describeUsage(t, chosenBatch)
            : t('setup.batch.description')
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={t('setup.batch.label')}
          onClose={() => setIsSheetOpen(false)}
        >
          <RowCard>
            <OptionRow
              label={t('setup.batch.fresh')}
              description={t('setup.batch.freshDescription')}
              isSelected={!chosenBatch}
              onPress={() => selectBatch(null)}
            />
            {usableBatches.map(batch => (
              <OptionRow
                key={batch.id}
                label={batch.name}
                description={describeUsage(t, batch)}
                isSelected={batch === chosenBatch}
                onPress={() => selectBatch(batch)}
              />
            ))}
          </RowCard>
          <Button
            variant="secondary"
            icon={Plus}
            label={t('chemistry.newBatch')}
            onPress={createBatch}
          />
        </Sheet>
      )}
    </>
  );
}
