import { useTranslation } from 'react-i18next';

import { DraftProcedures } from '~/components/procedures/DraftProcedures';
import { KindFields } from '~/components/shifts/form/KindFields';
import { OptionalShiftFields } from '~/components/shifts/form/OptionalShiftFields';
import { RecurrenceSection } from '~/components/shifts/form/RecurrenceSection';
import { ScheduleFields } from '~/components/shifts/form/ScheduleFields';
import { ShiftConflicts } from '~/components/shifts/form/ShiftConflicts';
import { ShiftFormSummary } from '~/components/shifts/form/ShiftFormSummary';
import { SplitField } from '~/components/shifts/form/SplitField';
import { StartNowShortcut } from '~/components/shifts/form/StartNowShortcut';
import { ChoiceField, DeferredMount, EstimateDisclaimer, FormScreen } from '~/components/ui';
import { usePlatform } from '~/contexts/PlatformContext';
import type { Schedule } from '~/domain/shifts/schedule';
import { useShiftForm } from '~/hooks/shifts/useShiftForm';
import { useActiveWorkplaces } from '~/hooks/useWorkplaces';
import type { ShiftDetail } from '~/services/shifts/readShiftDetail';
import { isRecurrenceError } from '~/services/shifts/shiftPlan';
import {
  moveRecurrence,
  parseContractHours,
  setFormValues,
  type ShiftFormValues,
} from '~/utils/forms/shiftFormValues';

interface ShiftFormScreenProps {
  baseValues: ShiftFormValues;
  /** The shift being edited. */
  detail?: ShiftDetail;
}

export function ShiftFormScreen({ baseValues, detail }: ShiftFormScreenProps) {
  const { t } = useTranslation();
  const { clock } = usePlatform().adapters;
  const activeWorkplaces = useActiveWorkplaces();
  const state = useShiftForm(baseValues, detail);
  const { form, values, workplace, preview, isRepeating } = state;
  const isOpen = detail?.shift.status === 'open';
  const isNewSeries = isRepeating && !detail;
  const error = preview?.error ?? null;
  const errorKey = error ? `shifts.errors.${error}` : undefined;
  // Detection tracks an open shift by its workplace, so it stays there.
  const workplaces = isOpen ? [detail.workplace] : activeWorkplaces;

  function changeSchedule(schedule: Schedule) {
    setFormValues(form, {
      ...schedule,
      ...(!state.series && moveRecurrence(values, schedule.date)),
    });
  }

  function getSubmitLabel() {
    if (isRepeating) return t('shifts.form.saveRecurrence');
    return t(!detail && preview?.status === 'planned' ? 'shifts.form.plan' : 'shifts.form.save');
  }

  const newTitle = t(isNewSeries ? 'calendar.newRecurrence' : 'calendar.newShift');
  return (
    <FormScreen
      form={form}
      title={detail ? t('shifts.detail.edit') : newTitle}
      submitLabel={getSubmitLabel()}
      onSubmit={state.submit}
      summary={
        preview && (
          <ShiftFormSummary
            preview={preview}
            lacksHours={state.needsContractHours && !parseContractHours(values.contractHours)}
          />
        )
      }>
      <ChoiceField
        control={form.control}
        name="workplaceId"
        label={t('shifts.form.workplace')}
        options={workplaces.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <ScheduleFields
        form={form}
        schedule={values}
        dateLabel={t(isNewSeries ? 'shifts.form.firstDate' : 'shifts.form.date')}
        hasPresets={!isOpen}
        hint={
          workplace && workplace.timeZone !== clock.getTimeZone()
            ? t('shifts.form.timeZone', { zone: workplace.timeZone.replace(/_/g, ' ') })
            : undefined
        }
        error={isRecurrenceError(error) ? undefined : errorKey}
        onChange={changeSchedule}
      />
      <SplitField state={state} />
      <RecurrenceSection state={state} error={isRecurrenceError(error) ? errorKey : undefined} />
      {preview && <ShiftConflicts preview={preview} />}
      <KindFields state={state} />
      <DeferredMount>
        {!detail && (!isRepeating || values.procedures.length > 0) && (
          <DraftProcedures
            value={values.procedures}
            onChange={(procedures) => setFormValues(form, { procedures })}
          />
        )}
        <OptionalShiftFields
          state={state}
          isInitiallyOpen={baseValues.notes !== '' || baseValues.amountOverride !== ''}
        />
        {!detail && <StartNowShortcut state={state} />}
        <EstimateDisclaimer />
      </DeferredMount>
    </FormScreen>
  );
}
