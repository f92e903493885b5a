import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/Headers';
import { IconButton } from '../../components/IconButton';
import { ScrollScreen } from '../../components/Screen';
import { useAppSelector } from '../../hooks/useAppStore';
import type { StackScreenProps } from '../../navigation/routes';
import { selectBatches } from '../../redux/slices/batchesSlice';
import { BatchCard } from './BatchCard';

export function BatchesScreen({ navigation }: StackScreenProps<'Batches'>) {
  const { t } = useTranslation();
  const batches = useAppSelector(selectBatches);
  const createBatch = () => navigation.navigate('BatchEditor');
  return (
    <ScrollScreen
      header={
        <StackHeader
          title={t('chemistry.title')}
          actions={
            batches.length > 0 && (
              <IconButton
                icon={Plus}
                variant="accent"
                label={t('chemistry.newBatch')}
                onPress={createBatch}
              />
            )
          }
        />
      }
    >
      {batches.length === 0 && (
        <EmptyState
          icon={FlaskConical}
          title={t('chemistry.empty.title')}
          message={t('chemistry.empty.message')}
        >
          <Button
            icon={Plus}
            label={t('chemistry.newBatch')}
            onPress={createBatch}
          />
        </EmptyState>
      )}
      {batches.map(batch => (
        <BatchCard
          key={batch.id}
          batch={batch}
          onPress={() =>
            navigation.navigate('BatchEditor', { batchId: batch.id })
          }
        />
      ))}
    </ScrollScreen>
  );
}
