import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useToast } from '~/contexts/ToastContext';
import { lacksContractHours } from '~/domain/shifts/contractHours';
import { diffShiftInput } from '~/domain/shifts/shiftInput';
import { followsSeries } from '~/domain/shifts/shiftState';
import { useChooseScope } from '~/hooks/shifts/useChooseScope';
import { useReadShiftPreview, useShiftPreview } from '~/hooks/shifts/useShiftPreview';
import { useCommitChange } from '~/hooks/useCommitChange';
import { useLeaveSavedForm } from '~/hooks/useGoBack';
import { useWorkplaces } from '~/hooks/useWorkplaces';
import type { ShiftPreview } from '~/services/shifts/previewShift';
import type { ShiftDetail } from '~/services/shifts/readShiftDetail';
import { saveShift } from '~/services/shifts/saveShift';
import type { ShiftRequest } from '~/services/shifts/shiftPlan';
import { asErrorKey } from '~/utils/forms/fieldSchemas';
import {
  isRecurrenceChanged,
  parseContractHours,
  shiftFormSchema,
  type ShiftFormValues,
  toInput,
} from '~/utils/forms/shiftFormValues';

export type ShiftFormState = ReturnType<typeof useShiftForm>;

/** Fields that the user has not changed follow `baseValues`, which detection may update. */
export function useShiftForm(baseValues: ShiftFormValues, detail: ShiftDetail | undefined) {
  const { t } = useTranslation();
  const leaveSavedForm = useLeaveSavedForm();
  const { showToast } = useToast();
  const { commitWithUndo } = useCommitChange();
  const chooseScope = useChooseScope();
  const readPreview = useReadShiftPreview();
  const form = useForm({
    resolver: zodResolver(shiftFormSchema),
    defaultValues: baseValues,
    values: baseValues,
    resetOptions: { keepDirtyValues: true },
  });
  const values = useWatch({ control: form.control, compute: (all: ShiftFormValues) => all });
  const workplace = useWorkplaces().find(({ id }) => id === values.workplaceId);

  const series = detail && followsSeries(detail.shift) ? detail.recurrence : undefined;
  const canStartSeries = !detail || (detail.shift.status === 'planned' && !detail.recurrence);
  const isRepeating = series
    ? isRecurrenceChanged(series, values)
    : canStartSeries && values.repeats;
  const needsContractHours =
    values.kind === 'extra' &&
    workplace !== undefined &&
    lacksContractHours(workplace.terms, values.date);

  function toRequest(current: ShiftFormValues, hasRecurrence: boolean): ShiftRequest {
    const input = toInput(current);
    const { rule, untilDate, shouldSplit } = current;
    return {
      ...(detail
        ? { shiftId: detail.shift.id, input: diffShiftInput(toInput(baseValues), input) }
        : { shiftId: null, input }),
      recurrence: hasRecurrence ? { rule, untilDate } : null,
      shouldSplit,
      contractHoursMonth: needsContractHours ? parseContractHours(current.contractHours) : null,
    };
  }

  // Notes do not affect the preview, so typing them recalculates nothing.
  const livePreview = useShiftPreview(toRequest({ ...values, notes: '' }, isRepeating));
  // While the saved form slides away, the live preview would report the new shift as a duplicate.
  const [savedPreview, setSavedPreview] = useState<ShiftPreview>();

  /** Returns whether `request` can also apply to the following occurrences of the series. */
  function hasScopeChoice(request: ShiftRequest): boolean {
    const isChanged = Object.keys(request.input).length > 0;
    if (!series || isRepeating || !isChanged || !detail?.laterOccurrenceCount) return false;
    const { error, totals } = readPreview(request);
    // A split concerns one occurrence. A duplicate may be the next occurrence, which moves too.
    return totals.shiftCount <= 1 && (error === null || error === 'duplicate');
  }

  async function submit() {
    const current = form.getValues();
    if (needsContractHours && parseContractHours(current.contractHours) === null) {
      form.setError('contractHours', { message: asErrorKey('shifts.errors.contractHours') });
      return false;
    }
    let request = toRequest(current, isRepeating);
    // Only this branch awaits, because an `await` lets every field render again before the save.
    if (hasScopeChoice(request)) {
      const scope = await chooseScope('edit');
      if (!scope) return false;
      request = toRequest(current, scope === 'following');
    }
    const preview = readPreview(request);
    if (preview.error) {
      if (preview.error !== livePreview?.error) {
        showToast({ message: t(`shifts.errors.${preview.error}`), tone: 'error' });
      }
      return false;
    }
    const message = t('shifts.form.saved', { count: preview.totals.shiftCount });
    if (!commitWithUndo((context) => saveShift(context, request, current.procedures), message)) {
      return false;
    }
    setSavedPreview(preview);
    leaveSavedForm();
    return true;
  }

  return {
    form,
    values,
    workplace,
    series,
    canStartSeries,
    isRepeating,
    needsContractHours,
    preview: savedPreview ?? livePreview,
    submit,
  };
}
