import { zodResolver } from '@hookform/resolvers/zod';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useDiscardGuard } from '../../components/overlays/DiscardGuard';
import { Sheet } from '../../components/overlays/Sheet';
import { showToast } from '../../components/overlays/toast';
import {
  buildPreviewEvents,
  choosePreviewSeconds,
  extractSchemeValues,
  NEW_SCHEME,
  schemeFormSchema,
  type SchemeValues,
} from '../../domain/editing/schemeForm';
import type { SchemeInput } from '../../domain/editing/schemeInput';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { translateSchemeName } from '../../i18n/schemeNames';
import type { StackScreenProps } from '../../navigation/routes';
import { saveScheme } from '../../redux/editor/schemeThunks';
import { selectSchemeUsage } from '../../redux/editor/selectors';
import { selectCatalogueReference } from '../../redux/slices/catalogueSlice';
import { selectPersonalSchemes } from '../../redux/slices/personalSlice';
import { createId } from '../../services/ids';
import { EditorFrame } from '../CombinationEditor/EditorFrame';
import { DeleteSchemeSheet } from './DeleteSchemeSheet';
import { describeSchemeBlocker } from './describeSchemeBlocker';
import { SchemeFields } from './SchemeFields';
import { SchemePreview } from './SchemePreview';
import { SchemeUsage } from './SchemeUsage';

/**
 * Edits the personal scheme `schemeId`. The id of a catalogue scheme starts a
 * copy of it, and an unknown id becomes that of the new scheme.
 */
export function SchemeEditorScreen({
  navigation,
  route,
}: StackScreenProps<'SchemeEditor'>) {
  const { schemeId, previewSeconds } = route.params ?? {};
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const ownScheme = useAppSelector(selectPersonalSchemes).find(
    scheme => scheme.id === schemeId,
  );
  const template = useAppSelector(selectCatalogueReference).schemes.find(
    scheme => scheme.id === schemeId,
  );
  const [id] = useState(() => (schemeId && !template ? schemeId : createId()));
  const combinations = useAppSelector(selectSchemeUsage).get(id) ?? [];

  const [initialValues] = useState(() =>
    extractSchemeValues(
      template
        ? { ...template, name: translateSchemeName(t, template) }
        : (ownScheme ?? NEW_SCHEME),
    ),
  );
  const form = useForm<SchemeValues, unknown, SchemeInput>({
    mode: 'all',
    defaultValues: initialValues,
    resolver: zodResolver(schemeFormSchema),
  });
  const values = form.watch();
  const { isDirty, isSubmitting } = form.formState;
  const { discardDialog, allowLeaving } = useDiscardGuard(isDirty);
  const [confirmation, setConfirmation] = useState<'save' | 'delete'>();
  const [saveError, setSaveError] = useState<string>();

  function closeEditor(): void {
    allowLeaving();
    navigation.goBack();
  }

  const submitForm = form.handleSubmit(async input => {
    setConfirmation(undefined);
    try {
      await dispatch(saveScheme(id, input));
      closeEditor();
    } catch {
      setSaveError(t('common.storage.saveFailed'));
    }
  });

  const stepSeconds = previewSeconds ?? choosePreviewSeconds(values);
  return (
    <EditorFrame
      title={t(ownScheme ? 'schemes.edit' : 'schemes.new')}
      preview={
        <SchemePreview
          events={buildPreviewEvents(values, stepSeconds)}
          stepSeconds={stepSeconds}
        />
      }
      blocker={describeSchemeBlocker(t, values)}
      saveError={saveError}
      isSaving={isSubmitting}
      onSave={() =>
        isDirty && combinations.length > 0
          ? setConfirmation('save')
          : submitForm()
      }
    >
      <SchemeFields form={form} values={values} />
      <SchemeUsage combinations={combinations} />
      {ownScheme && (
        <Button
          variant="plainDestructive"
          icon={Trash2}
          label={t('schemes.delete.action')}
          onPress={() => setConfirmation('delete')}
        />
      )}
      {confirmation === 'save' && (
        <Sheet
          title={t('schemes.saveTitle')}
          footer={
            <Button
              label={t('schemes.saveConfirm')}
              onPress={() => submitForm()}
            />
          }
          onClose={() => setConfirmation(undefined)}
        >
          <SchemeUsage combinations={combinations} />
        </Sheet>
      )}
      {confirmation === 'delete' && ownScheme && (
        <DeleteSchemeSheet
          scheme={ownScheme}
          combinations={combinations}
          onClose={() => setConfirmation(undefined)}
          onDeleted={() => {
            closeEditor();
            showToast({ message: t('schemes.delete.done') });
          }}
        />
      )}
      {discardDialog}
    </EditorFrame>
  );
}
