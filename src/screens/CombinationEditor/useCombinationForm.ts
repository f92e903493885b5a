import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useStore } from 'react-redux';
import {
  combinationFormSchema,
  type CombinationInput,
  type CombinationValues,
} from '../../domain/editing/combinationInput';
import { pickChangedValues } from '../../domain/editing/combinationValues';
import { buildDraftKey, type DraftSubject } from '../../domain/editing/draft';
import { useAppDispatch } from '../../hooks/useAppStore';
import {
  draftChanged,
  draftRemoved,
  selectDrafts,
} from '../../redux/slices/editorSlice';
import type { RootState } from '../../redux/types';

export type CombinationFormState = ReturnType<typeof useCombinationForm>;

/** The part that keeps its identity between renders, for memoized sections. */
export type FormHandles = Pick<
  CombinationFormState,
  'control' | 'getValues' | 'applyChanges'
>;

/** Holds the form's values, starting from a stored draft and updating it. */
export function useCombinationForm(
  initialValues: CombinationValues,
  { combinationId, target }: DraftSubject,
) {
  const dispatch = useAppDispatch();
  // The form writes the draft, so it reads it once and does not subscribe.
  const store = useStore<RootState>();
  const [restoredDraft] = useState(
    () =>
      selectDrafts(store.getState())[buildDraftKey({ combinationId, target })],
  );

  const {
    control,
    getValues,
    reset,
    trigger,
    subscribe,
    handleSubmit,
    formState,
  } = useForm<CombinationValues, unknown, CombinationInput>({
    mode: 'all',
    defaultValues: { ...initialValues, ...restoredDraft?.changes },
    resolver: zodResolver(combinationFormSchema),
  });

  useEffect(() => {
    // A draft or a search can contain invalid values. `trigger` renders the
    // whole form again, which a valid one does not need.
    if (!combinationFormSchema.safeParse(getValues()).success) {
      trigger();
    }
  }, [getValues, trigger]);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          const subject = { combinationId, target };
          const changes = pickChangedValues(initialValues, values);
          if (Object.keys(changes).length === 0) {
            dispatch(draftRemoved(subject));
          } else {
            // A new record has no stored version to supply the other fields.
            const draftValues = combinationId ? changes : { ...values };
            dispatch(draftChanged({ ...subject, changes: draftValues }));
          }
        },
      }),
    [subscribe, dispatch, initialValues, combinationId, target],
  );

  const applyChanges = useCallback(
    (changes: Partial<CombinationValues>) => {
      reset(
        { ...getValues(), ...changes },
        { keepDefaultValues: true, keepTouched: true },
      );
      trigger();
    },
    [reset, getValues, trigger],
  );

  // `watch` would render every field again on each keystroke.
  const values = useWatch({ control, compute: allValues => allValues });
  return {
    control,
    getValues,
    handleSubmit,
    isSubmitting: formState.isSubmitting,
    values,
    changes: pickChangedValues(initialValues, values),
    isDraftRestored: restoredDraft !== undefined,
    applyChanges,
    removeDraft: () => dispatch(draftRemoved({ combinationId, target })),
  };
}
