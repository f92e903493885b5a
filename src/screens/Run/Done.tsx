import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { TextField } from '../../components/fields/TextField';
import { Icon } from '../../components/Icon';
import { ScrollScreen } from '../../components/Screen';
import { StorageNotices } from '../../components/StorageNotices';
import { formatCombinationTitle } from '../../domain/combinationLabels';
import { INPUT_LIMITS } from '../../domain/editing/limits';
import type { FinishedRun } from '../../domain/timer/runPlan';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { noteChanged } from '../../redux/slices/timerSlice';
import { closeRun } from '../../redux/timer/timerThunks';
import { FinishedRunSummary } from './FinishedRunSummary';
import { RunText } from './RunText';
import { useAnnouncement } from './useAnnouncement';
import { useRunLayout } from './useRunLayout';
import { useTimerCommand } from './useTimerCommand';

interface DoneProps {
  run: FinishedRun;
  note: string;
  canUndo: boolean;
}

export function Done({ run, note, canUndo }: DoneProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const sendCommand = useTimerCommand();
  const { top } = useSafeAreaInsets();
  const { isCompact } = useRunLayout();
  const { formatTemperature, formatTimeOfDay } = useFormatters();
  useAnnouncement(t('common.done'));

  // Every way out, the back button included, hands the note to the log.
  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(closeRun())),
    [navigation, dispatch],
  );

  // Undo lies where Next step was, so that a double tap does not close Done.
  const footer = (
    <View style={styles.footer}>
      <Button
        label={canUndo ? t('common.close') : t('run.done.close')}
        variant={canUndo ? 'secondary' : 'primary'}
        style={styles.button}
        onPress={navigation.goBack}
      />
      {canUndo && (
        <Button
          label={t('common.undo')}
          icon={isCompact ? undefined : Undo2}
          style={styles.button}
          onPress={() => sendCommand('undo')}
        />
      )}
    </View>
  );

  return (
    <ScrollScreen header={<View style={{ height: top }} />} footer={footer}>
      <View style={[styles.hero, isCompact && styles.compactHero]}>
        <View style={styles.title}>
          <Icon icon={CircleCheck} size={isCompact ? 38 : 50} />
          <RunText role="heading" size={isCompact ? 44 : 60} weight="bold">
            {t('common.done')}
          </RunText>
        </View>
        <AppText variant="label" style={styles.centered}>
          {formatCombinationTitle(run.plan)}
        </AppText>
        <AppText style={styles.centered}>
          {t('run.done.facts', {
            ei: run.plan.ei,
            temperature: formatTemperature(run.plan.tempC),
            start: formatTimeOfDay(run.startedAtMs),
            end: formatTimeOfDay(run.finishedAtMs),
          })}
        </AppText>
      </View>
      <StorageNotices />
      <FinishedRunSummary run={run} />
      <TextField
        multiline
        label={t('run.done.note')}
        hint={t('run.done.noteHint')}
        maxLength={INPUT_LIMITS.notes.max}
        value={note}
        onChangeText={text => dispatch(noteChanged(text))}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 4, paddingTop: 28, paddingBottom: 16 },
  compactHero: { paddingTop: 4, paddingBottom: 4 },
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
  },
  centered: { textAlign: 'center' },
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  button: { flexGrow: 1 },
});
