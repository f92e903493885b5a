import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Play from 'lucide-react-native/icons/play';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { TabHeader } from '../../components/Headers';
import { IconButton } from '../../components/IconButton';
import { ScrollScreen } from '../../components/Screen';
import { formatDuration } from '../../domain/duration';
import { computePlanSeconds } from '../../domain/timer/runPlan';
import { useAppSelector } from '../../hooks/useAppStore';
import type { TabScreenProps } from '../../navigation/routes';
import { selectPreparedRun } from '../../redux/setup/setupSelectors';
import { selectCatalogueStatus } from '../../redux/slices/catalogueSlice';
import { useTheme } from '../../theme/theme';
import { useRunStarter } from '../Run/useRunStarter';
import { CombinationPicker } from './CombinationPicker';
import { NoCombination } from './NoCombination';
import { SetupSections } from './SetupSections';

export function SetupScreen({ navigation }: TabScreenProps<'Timer'>) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const preparedRun = useAppSelector(selectPreparedRun);
  // Even a personal record may take its agitation or its push from the catalogue.
  const isLoading = useAppSelector(selectCatalogueStatus) === 'loading';
  const run = isLoading ? null : preparedRun;
  const time = run ? formatDuration(computePlanSeconds(run.plan)) : '';
  const { requestStart, dialogs } = useRunStarter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = useCallback(() => setIsPickerOpen(true), []);

  return (
    <ScrollScreen
      header={
        <TabHeader
          title={t('common.tabs.Timer')}
          actions={
            <IconButton
              icon={FlaskConical}
              label={t('chemistry.title')}
              onPress={() => navigation.navigate('Batches')}
            />
          }
        />
      }
      footer={
        run && (
          <Button
            icon={Play}
            isIconFilled
            label={t(isLargeText ? 'setup.startShort' : 'setup.start', {
              time,
            })}
            aria-label={t('setup.start', { time })}
            onPress={() => requestStart(run.plan)}
          />
        )
      }
    >
      {!run && <NoCombination onChoose={openPicker} />}
      {run && <SetupSections run={run} onChoose={openPicker} />}
      {isPickerOpen && (
        <CombinationPicker onClose={() => setIsPickerOpen(false)} />
      )}
      {dialogs}
    </ScrollScreen>
  );
}
