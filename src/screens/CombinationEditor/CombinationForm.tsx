import FileClock from 'lucide-react-native/icons/file-clock';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { BelowFold } from '../../components/BelowFold';
import { TextField } from '../../components/fields/TextField';
import { useDiscardGuard } from '../../components/overlays/DiscardGuard';
import { useUndoToast } from '../../components/overlays/useUndoToast';
import type { CombinationValues } from '../../domain/editing/combinationInput';
import type { DraftSubject } from '../../domain/editing/draft';
import type { CombinationEdit } from '../../redux/editor/combinationThunks';
import { AgitationSection } from './AgitationSection';
import { ChemistrySection } from './ChemistrySection';
import { describeBlocker } from './describeBlocker';
import { EditorFrame } from './EditorFrame';
import { FilmSection } from './FilmSection';
import { KitOffer } from './KitOffer';
import { StepList } from './StepList';
import { TimeSection } from './TimeSection';
import {
  type CombinationFormState,
  useCombinationForm,
} from './useCombinationForm';
import { toTextProps, useField } from './useField';
import { VariationList } from './VariationList';

interface CombinationFormProps<SaveResult> {
  title: string;
  /** Must keep its identity between renders. */
  initialValues: CombinationValues;
  subject: DraftSubject;
  saveLabel?: string;
  /** When it rejects, the form stays open with everything entered. */
  onSave: (edit: CombinationEdit) => Promise<SaveResult>;
  /** Navigates away after `onSave` has resolved. */
  onSaved: (result: SaveResult) => void;
  describeSaveError: (error: unknown) => string;
  /** Follows the notes. `releaseForm` drops the draft and the discard guard. */
  renderExtraFields?: (
    form: CombinationFormState,
    releaseForm: () => void,
  ) => ReactNode;
}

/** The whole editor, apart from where it saves. */
export function CombinationForm<SaveResult>({
  title,
  initialValues,
  subject,
  saveLabel,
  onSave,
  onSaved,
  describeSaveError,
  renderExtraFields,
}: CombinationFormProps<SaveResult>) {
  const { t } = useTranslation();
  const form = useCombinationForm(initialValues, subject);
  const { control, getValues, applyChanges } = form;
  const handles = { control, getValues, applyChanges };
  const showUndoToast = useUndoToast();
  const notes = useField(control, 'notes');
  const hasChanges = Object.keys(form.changes).length > 0;
  const { discardDialog, allowLeaving } = useDiscardGuard(
    hasChanges,
    form.removeDraft,
  );
  const [isDraftShown, setIsDraftShown] = useState(form.isDraftRestored);
  const [saveError, setSaveError] = useState<string>();

  function releaseForm(): void {
    form.removeDraft();
    allowLeaving();
  }

  const save = form.handleSubmit(async input => {
    let result: SaveResult;
    setSaveError(undefined);
    try {
      result = await onSave({ input, changes: form.changes });
    } catch (error) {
      setSaveError(describeSaveError(error));
      return;
    }
    releaseForm();
    onSaved(result);
  });

  function discardDraft(): void {
    const draftValues = { ...form.values };
    applyChanges(initialValues);
    setIsDraftShown(false);
    showUndoToast(t('editor.draft.discarded'), () => applyChanges(draftValues));
  }

  return (
    <EditorFrame
      title={title}
      blocker={describeBlocker(t, form.values)}
      saveLabel={saveLabel}
      saveError={saveError}
      isSaving={form.isSubmitting}
      onSave={() => save()}
    >
      {isDraftShown && (
        <Banner
          isBrief
          icon={FileClock}
          message={t('editor.draft.restored')}
          action={{ label: t('editor.discard.confirm'), onPress: discardDraft }}
        />
      )}
      <FilmSection {...handles} />
      <ChemistrySection {...handles} />
      <KitOffer {...handles} />
      <BelowFold>
        <TimeSection control={control} />
        <VariationList control={control} />
        <AgitationSection control={control} target={subject.target} />
        <StepList control={control} target={subject.target} />
        <View style={styles.notes}>
          <TextField
            multiline
            label={t('editor.fields.notes')}
            placeholder={t('editor.notesPlaceholder')}
            {...toTextProps(notes)}
          />
        </View>
        {renderExtraFields?.(form, releaseForm)}
      </BelowFold>
      {discardDialog}
    </EditorFrame>
  );
}

const styles = StyleSheet.create({ notes: { marginTop: 8 } });
