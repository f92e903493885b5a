import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { DateField } from '../../components/fields/DateField';
import { TemperatureField } from '../../components/fields/NumberField';
import { TextField } from '../../components/fields/TextField';
import { StackHeader } from '../../components/Headers';
import { IconButton } from '../../components/IconButton';
import { useDiscardGuard } from '../../components/overlays/DiscardGuard';
import { showErrorToast } from '../../components/overlays/showErrorToast';
import { showToast } from '../../components/overlays/toast';
import { ScrollScreen } from '../../components/Screen';
import type { LogEntry } from '../../domain/log/logEntry';
import {
  applyLogEntryInput,
  extractLogEntryInput,
  type LogEntryInput,
  logEntryInputSchema,
} from '../../domain/log/logEntryInput';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useInputError } from '../../hooks/useInputError';
import { selectIsRepeatable } from '../../redux/log/logSelectors';
import { saveLogEntry } from '../../redux/log/logThunks';
import { useTheme } from '../../theme/theme';
import { useDevelopAgain } from '../Setup/useDevelopAgain';
import { LogEntryHeading } from './LogEntryHeading';
import { RunDetails } from './RunDetails';

export function LogEntryForm({ entry }: { entry: LogEntry }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const translateError = useInputError();
  const developAgain = useDevelopAgain();
  const { isLargeText } = useTheme();
  const isRepeatable = useAppSelector(state =>
    selectIsRepeatable(state, entry),
  );
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(logEntryInputSchema),
    defaultValues: extractLogEntryInput(entry),
    mode: 'onChange',
  });
  const { isDirty, isValid, isSubmitting, errors } = formState;
  const { discardDialog, allowLeaving } = useDiscardGuard(isDirty);
  const [isDeleting, setIsDeleting] = useState(false);

  /** Resolves to false after showing a failed write. */
  async function trySaveEntry(changedEntry: LogEntry): Promise<boolean> {
    try {
      await dispatch(saveLogEntry(changedEntry));
      return true;
    } catch (error) {
      showErrorToast(error, t);
      return false;
    }
  }

  async function saveInput(input: LogEntryInput): Promise<void> {
    if (await trySaveEntry(applyLogEntryInput(entry, input))) {
      reset(input);
      showToast({ message: t('log.entry.saved') });
    }
  }

  async function restoreEntry(): Promise<void> {
    await dispatch(saveLogEntry({ ...entry, deleted: false })).catch(error =>
      showErrorToast(error, t, restoreEntry),
    );
  }

  async function deleteEntry(): Promise<void> {
    setIsDeleting(true);
    if (!(await trySaveEntry({ ...entry, deleted: true }))) {
      setIsDeleting(false);
      return;
    }
    allowLeaving();
    navigation.goBack();
    showToast({
      message: t('log.entry.deleted'),
      action: { label: t('common.undo'), onPress: restoreEntry },
    });
  }

  const header = (
    <StackHeader
      title={t('log.entry.title')}
      actions={
        <IconButton
          icon={Trash2}
          label={t('common.delete')}
          disabled={isDeleting || entry.deleted}
          onPress={deleteEntry}
        />
      }
    />
  );
  const footer = isDirty ? (
    <Button
      label={t('common.save')}
      disabled={!isValid}
      isBusy={isSubmitting}
      onPress={() => handleSubmit(saveInput)()}
    />
  ) : (
    isRepeatable && (
      <Button
        isIconFilled
        icon={Play}
        label={t('log.developAgain')}
        onPress={() => developAgain(entry.combinationId, entry.settings)}
      />
    )
  );

  return (
    <ScrollScreen header={header} footer={footer}>
      <LogEntryHeading entry={entry} hasCombination={isRepeatable} />
      <View style={isLargeText ? styles.stacked : styles.sideBySide}>
        <View style={!isLargeText && styles.date}>
          <Controller
            control={control}
            name="day"
            render={({ field: { value, onChange } }) => (
              <DateField
                label={t('log.entry.date')}
                value={value}
                onChange={onChange}
              />
            )}
          />
        </View>
        <View style={!isLargeText && styles.temperature}>
          <Controller
            control={control}
            name="tempC"
            render={({ field: { value, onChange } }) => (
              <TemperatureField
                label={t('log.entry.temperature')}
                value={value}
                error={translateError(errors.tempC?.message)}
                onChange={onChange}
              />
            )}
          />
        </View>
      </View>
      <Controller
        control={control}
        name="note"
        render={({ field: { value, onChange } }) => (
          <TextField
            multiline
            label={t('log.entry.note')}
            placeholder={t('log.entry.notePlaceholder')}
            value={value}
            error={translateError(errors.note?.message)}
            onChangeText={onChange}
          />
        )}
      />
      <RunDetails entry={entry} />
      {discardDialog}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', gap: 10 },
  stacked: { gap: 12 },
  date: { flex: 3 },
  temperature: { flex: 2 },
});
