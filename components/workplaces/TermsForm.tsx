import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { Banner, DeleteButton, FormScreen, MonthField } from '~/components/ui';
import { OptionalTermsFields } from '~/components/workplaces/OptionalTermsFields';
import { TermsFields } from '~/components/workplaces/TermsFields';
import { useAccountStore } from '~/contexts/AccountStoreContext';
import { type PayTerms, selectTerms } from '~/domain/workplaces/payTerms';
import { getLastMonth, getStartRange } from '~/domain/workplaces/termsHistory';
import type { WorkplaceWithTerms } from '~/domain/workplaces/workplace';
import { useCommitChange } from '~/hooks/useCommitChange';
import { useFormatter } from '~/hooks/useFormatter';
import { useGoBack } from '~/hooks/useGoBack';
import { useCurrentMonth } from '~/hooks/useToday';
import {
  addPayTerms,
  correctPayTerms,
  deletePayTerms,
  needsContractHours,
} from '~/services/workplaces/changeTerms';
import { asErrorKey } from '~/utils/forms/fieldSchemas';
import { termsSchema, toTermsInput } from '~/utils/forms/termsSchema';

const schema = z.object({ terms: termsSchema });

interface TermsFormProps {
  workplace: WorkplaceWithTerms;
  /** The row to correct. Without it, the form adds a row. */
  correctedTerms?: PayTerms;
}

export function TermsForm({ workplace, correctedTerms }: TermsFormProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const goBack = useGoBack();
  const { database } = useAccountStore();
  const { commitWithUndo } = useCommitChange();
  const currentMonth = useCurrentMonth();

  const initialTerms = correctedTerms ?? selectTerms(workplace.terms, currentMonth);
  const initialMonth =
    correctedTerms || initialTerms.validFromMonth > currentMonth
      ? initialTerms.validFromMonth
      : currentMonth;
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { terms: toTermsInput(initialMonth, formatter, initialTerms) },
  });
  const fromMonth = useWatch({ control: form.control, name: 'terms.validFromMonth' });
  const lastMonth = getLastMonth(workplace.terms, correctedTerms?.validFromMonth ?? fromMonth);
  const startRange = correctedTerms && getStartRange(workplace.terms, correctedTerms);

  function saveTerms({ terms }: z.output<typeof schema>) {
    if (needsContractHours(database, workplace, terms, correctedTerms)) {
      const message = asErrorKey('workplaces.errors.contractHoursRequired');
      form.setError('terms.contractHours', { message }, { shouldFocus: true });
      return false;
    }
    const isSaved = commitWithUndo(
      (context) =>
        correctedTerms
          ? correctPayTerms(context, correctedTerms, terms)
          : addPayTerms(context, workplace.id, terms),
      t('workplaces.terms.saved')
    );
    if (isSaved) goBack();
    return isSaved;
  }

  function deleteTerms(terms: PayTerms) {
    if (!commitWithUndo((context) => deletePayTerms(context, terms), t('workplaces.terms.deleted')))
      return;
    form.reset();
    goBack();
  }

  return (
    <FormScreen
      form={form}
      overline={workplace.name}
      title={correctedTerms ? t('workplaces.terms.correctTitle') : t('workplaces.terms.change')}
      actions={
        correctedTerms &&
        workplace.terms.length > 1 && (
          <DeleteButton
            label={t('workplaces.terms.delete')}
            onPress={() => deleteTerms(correctedTerms)}
          />
        )
      }
      submitLabel={t('common.actions.save')}
      onSubmit={saveTerms}>
      <MonthField
        control={form.control}
        name="terms.validFromMonth"
        label={t('workplaces.terms.fromMonth')}
        hint={t('workplaces.terms.fromMonthHint', { month: formatter.formatMonth(fromMonth) })}
        {...startRange}
      />
      {lastMonth && (
        <Banner
          message={t('workplaces.terms.appliesUntil', { month: formatter.formatMonth(lastMonth) })}
        />
      )}
      <TermsFields />
      <OptionalTermsFields />
    </FormScreen>
  );
}
