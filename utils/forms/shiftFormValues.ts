import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod/v3';

import type { LocalDate } from '~/domain/dates';
import {
  createRule,
  findDurationPreset,
  getUntilDate,
  moveRule,
  isSameRule,
  type RecurrenceInput,
  type RecurrenceRule,
} from '~/domain/shifts/recurrence';
import { createSchedule, TIME_PRESETS } from '~/domain/shifts/schedule';
import { SHIFT_KINDS } from '~/domain/shifts/shift';
import { type ShiftInput, toShiftInput } from '~/domain/shifts/shiftInput';
import type { ShiftDetail } from '~/services/shifts/readShiftDetail';
import type { Formatter } from '~/utils/format';
import { notesSchema, optionalAmountSchema } from '~/utils/forms/fieldSchemas';
import { procedureSchema } from '~/utils/forms/procedureSchema';
import { contractHoursSchema } from '~/utils/forms/termsSchema';

const DEFAULT_RECURRENCE_MONTHS = 6;

/** Times, overlaps and the recurrence depend on stored data; `previewShift` validates them. */
export const shiftFormSchema = z.object({
  workplaceId: z.string(),
  date: z.string(),
  startTime: z.string(),
  endDate: z.string().nullable(),
  endTime: z.string().nullable(),
  kind: z.enum(SHIFT_KINDS),
  contractHours: z.string(),
  amountOverride: optionalAmountSchema,
  notes: notesSchema,
  shouldSplit: z.boolean(),
  repeats: z.boolean(),
  rule: z.custom<RecurrenceRule>(),
  untilDate: z.string(),
  procedures: z.array(procedureSchema),
});

export type ShiftFormValues = z.input<typeof shiftFormSchema>;
export type ShiftForm = UseFormReturn<ShiftFormValues, unknown, z.output<typeof shiftFormSchema>>;

export function setFormValues(form: ShiftForm, changes: Partial<ShiftFormValues>): void {
  for (const name of Object.keys(changes) as (keyof ShiftFormValues)[]) {
    const value = changes[name];
    if (value !== undefined) form.setValue(name, value, { shouldDirty: true });
  }
}

export function createFormValues(
  workplaceId: string,
  date: LocalDate,
  repeats = false
): ShiftFormValues {
  return {
    ...createSchedule(date, TIME_PRESETS[0]),
    workplaceId,
    kind: 'workload',
    contractHours: '',
    amountOverride: '',
    notes: '',
    shouldSplit: false,
    repeats,
    rule: createRule('weekly', date),
    untilDate: getUntilDate(date, DEFAULT_RECURRENCE_MONTHS),
    procedures: [],
  };
}

export function toFormValues(
  { shift, workplace, recurrence }: ShiftDetail,
  { formatAmountInput }: Formatter
): ShiftFormValues {
  const { start, end } = toShiftInput(shift, workplace.timeZone);
  return {
    ...createFormValues(workplace.id, start.date),
    ...(recurrence && { rule: recurrence.rule, untilDate: recurrence.untilDate }),
    startTime: start.time,
    endDate: end?.date ?? null,
    endTime: end?.time ?? null,
    kind: shift.kind,
    amountOverride: formatAmountInput(shift.amountOverrideCents),
    notes: shift.notes,
  };
}

/** An invalid amount reads as no override, so that the preview works while the user types. */
export function toInput(values: ShiftFormValues): ShiftInput {
  const endDate = values.endDate ?? createSchedule(values.date, values).endDate;
  return {
    workplaceId: values.workplaceId,
    kind: values.kind,
    notes: values.notes.trim(),
    amountOverrideCents: optionalAmountSchema.safeParse(values.amountOverride).data ?? null,
    start: { date: values.date, time: values.startTime },
    end: endDate && values.endTime ? { date: endDate, time: values.endTime } : null,
  };
}

/** Returns the recurrence fields for a new first date, keeping a preset duration. */
export function moveRecurrence({ date, rule, untilDate }: ShiftFormValues, toDate: LocalDate) {
  const monthCount = findDurationPreset(date, untilDate);
  return {
    rule: moveRule(rule, date, toDate),
    untilDate: monthCount ? getUntilDate(toDate, monthCount) : untilDate,
  };
}

export function isRecurrenceChanged(stored: RecurrenceInput, values: ShiftFormValues): boolean {
  return values.untilDate !== stored.untilDate || !isSameRule(values.rule, stored.rule);
}

/** Returns null for blank or invalid text. */
export function parseContractHours(text: string): number | null {
  return contractHoursSchema.safeParse(text).data ?? null;
}
