import { useTranslation } from 'react-i18next';

import { RecurrenceFields } from '~/components/shifts/form/RecurrenceFields';
import { ListGroup, MoreOptions, Note, SwitchField } from '~/components/ui';
import type { ShiftFormState } from '~/hooks/shifts/useShiftForm';
import { useFormatter } from '~/hooks/useFormatter';
import { formatRecurrenceRule } from '~/utils/formatRecurrenceRule';

interface RecurrenceSectionProps {
  state: ShiftFormState;
  error?: string;
}

/** A switch for a shift outside a series; a collapsed section for an occurrence of one. */
export function RecurrenceSection({ state, error }: RecurrenceSectionProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { form, values, series, canStartSeries, isRepeating, preview } = state;
  const ruleText = formatRecurrenceRule(values.rule, t, formatter);

  const fields = (
    <>
      <RecurrenceFields form={form} values={values} error={error} />
      {isRepeating && preview?.firstPrice && preview.lastPrice && (
        <Note
          icon="calendar-range"
          text={t('shifts.recurrence.count', {
            count: preview.totals.shiftCount,
            first: formatter.formatShortDateWithYear(preview.firstPrice.startDate),
            last: formatter.formatShortDateWithYear(preview.lastPrice.startDate),
          })}
        />
      )}
      {isRepeating && preview && preview.pastCount > 0 && (
        <Note text={t('shifts.recurrence.past', { count: preview.pastCount })} />
      )}
      {isRepeating && series && <Note text={t('shifts.recurrence.appliesToFollowing')} />}
    </>
  );

  if (series) {
    return (
      <MoreOptions
        label={`${t('shifts.detail.recurrence')} · ${ruleText}`}
        hasError={Boolean(error)}>
        {fields}
      </MoreOptions>
    );
  }
  if (!canStartSeries) return null;
  return (
    <>
      <ListGroup>
        <SwitchField
          control={form.control}
          name="repeats"
          icon="repeat"
          label={t('shifts.recurrence.title')}
          hint={isRepeating ? ruleText : t('shifts.recurrence.hint')}
        />
      </ListGroup>
      {isRepeating && fields}
    </>
  );
}
