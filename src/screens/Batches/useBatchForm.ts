import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { formatCalendarDate } from '../../domain/calendarDate';
import type { Batch } from '../../domain/chemistry/batch';
import {
  type BatchInput,
  batchInputSchema,
  type BatchValues,
  buildNewBatchValues,
  extractBatchValues,
} from '../../domain/chemistry/batchInput';
import type { Solution } from '../../domain/dilution';
import { useEnvironment } from '../../hooks/useEnvironment';

export type BatchForm = UseFormReturn<BatchValues, unknown, BatchInput>;

/** Starts from `batch`, or from a new batch of `solution` mixed today. */
export function useBatchForm(batch: Batch | undefined, solution: Solution) {
  const { clock } = useEnvironment().services;
  const [initialValues] = useState(() =>
    batch
      ? extractBatchValues(batch)
      : buildNewBatchValues(solution, formatCalendarDate(clock.getNowMs())),
  );
  const form = useForm<BatchValues, unknown, BatchInput>({
    defaultValues: initialValues,
    mode: 'onChange',
    resolver: zodResolver(batchInputSchema),
  });
  return { form, initialValues };
}

/** Makes `setValue` behave like an edit by the user. */
export const USER_EDIT = { shouldDirty: true, shouldValidate: true };
