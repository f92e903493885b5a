import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Play from 'lucide-react-native/icons/play';
import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { TabHeader } from '../../components/Headers';
import { IconButton } from '../../components/IconButton';
import { ScrollScreen } from '../../components/Screen';
import { formatDuration } from '../../domain/duration';
import { computePlanSeconds } from '../../domain/timer/runPlan';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import type { TabScreenProps } from '../../navigation/routes';
import { selectPreparedRun } from '../../redux/setup/setupSelectors';
import { chooseCombination } from '../../redux/setup/setupThunks';
import { selectCatalogueStatus } from '../../redux/slices/catalogueSlice';
import { useTheme } from '../../theme/theme';
import { AuthorChangeCheck } from '../Community/SavedCopyNotices';
import { AlertNotices } from '../Run/AlertNotices';
import { useRunStarter } from '../Run/useRunStarter';
import { CombinationCard } from './CombinationCard';
import { CombinationPicker } from './CombinationPicker';
import { DerivationSection } from './DerivationSection';
import { MixCard } from './MixCard';
import { NoCombination } from './NoCombination';
import { OptionsCard } from './OptionsCard';
import { SetupNotices } from './SetupNotices';
import { StepsSection } from './StepsSection';
import { TemperatureCard } from './TemperatureCard';

export function SetupScreen({ route, navigation }: TabScreenProps<'Timer'>) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const dispatch = useAppDispatch();
  const preparedRun = useAppSelector(selectPreparedRun);
  // Even a personal record may take its agitation or its push from the catalogue.
  const isLoading = useAppSelector(selectCatalogueStatus) === 'loading';
  const run = isLoading ? null : preparedRun;
  const time = run ? formatDuration(computePlanSeconds(run.plan)) : '';
  const { requestStart, dialogs } = useRunStarter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = () => setIsPickerOpen(true);

  const { combinationId, tempC } = route.params ?? {};
  useLayoutEffect(() => {
    if (combinationId !== undefined) {
      dispatch(chooseCombination(combinationId, tempC));
      // Cleared, so that opening the same combination again is a change too.
      navigation.setParams({ combinationId: undefined, tempC: undefined });
    }
  }, [combinationId, tempC, dispatch, navigation]);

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
      {run && (
        <>
          <AuthorChangeCheck combination={run.input.combination} />
          <CombinationCard run={run} onPress={openPicker} />
          <TemperatureCard run={run} />
          <SetupNotices run={run} />
          <MixCard run={run} />
          <AlertNotices plan={run.plan} />
          <StepsSection run={run} />
          <OptionsCard key={run.plan.combinationId} run={run} />
          <DerivationSection run={run} />
        </>
      )}
      {isPickerOpen && (
        <CombinationPicker onClose={() => setIsPickerOpen(false)} />
      )}
      {dialogs}
    </ScrollScreen>
  );
}
