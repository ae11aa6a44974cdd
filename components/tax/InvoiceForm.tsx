import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormSummary } from '~/components/money/FormSummary';
import { WorkplaceField } from '~/components/money/WorkplaceField';
import {
  AmountField,
  ChipGroup,
  DateField,
  DeleteButton,
  EstimateDisclaimer,
  FormScreen,
  TextField,
} from '~/components/ui';
import { type Invoice, invoices } from '~/database/schema';
import { ZERO_CENTS } from '~/domain/money';
import { calculateInvoiceTax } from '~/domain/tax/selfEmployed';
import { useRecordActions } from '~/hooks/money/useRecordActions';
import { useLastTaxRates } from '~/hooks/tax/useSelfEmployed';
import { useFormatter } from '~/hooks/useFormatter';
import { useWorkplaces } from '~/hooks/useWorkplaces';
import { deleteRecord, saveRecord } from '~/services/money/records';
import { invoiceFormSchema } from '~/utils/forms/taxFormSchemas';

/** The starting rates of Simples Nacional's annexes III and V, and of Lucro Presumido. */
const RATE_PRESETS = [
  { key: 'annexThree', ratePct: 6 },
  { key: 'annexFive', ratePct: 15.5 },
  { key: 'presumedProfit', ratePct: 13.33 },
] as const;

interface InvoiceFormProps {
  /** A stored invoice to edit, or the workplace and date of a new one. */
  invoice: Pick<Invoice, 'workplaceId' | 'issuedOn'> & Partial<Invoice>;
}

export function InvoiceForm({ invoice }: InvoiceFormProps) {
  const { t } = useTranslation();
  const { formatAmountInput, formatNumber, formatPercent } = useFormatter();
  const workplaces = useWorkplaces();
  const lastRateByWorkplace = useLastTaxRates();
  const formatRate = (ratePct?: number) => (ratePct === undefined ? '' : formatNumber(ratePct));
  const { id } = invoice;

  const form = useForm({
    resolver: zodResolver(invoiceFormSchema),
    defaultValues: {
      workplaceId: invoice.workplaceId,
      number: invoice.number ?? '',
      issuedOn: invoice.issuedOn,
      amountCents: formatAmountInput(invoice.amountCents ?? null),
      taxRatePct: formatRate(invoice.taxRatePct ?? lastRateByWorkplace.get(invoice.workplaceId)),
    },
  });
  const { control } = form;
  const { saveAndLeave, deleteAndLeave } = useRecordActions(form);
  const values = useWatch({ control });
  const validInvoice = invoiceFormSchema.safeParse(values).data;

  /** A rate that the user chose is dirty and stays. */
  function suggestRate(workplaceId: string) {
    if (id || form.getFieldState('taxRatePct').isDirty) return;
    form.resetField('taxRatePct', {
      defaultValue: formatRate(lastRateByWorkplace.get(workplaceId)),
    });
  }

  return (
    <FormScreen
      form={form}
      title={t(id ? 'tax.invoice.editTitle' : 'tax.invoice.newTitle')}
      actions={
        id && (
          <DeleteButton
            label={t('tax.invoice.delete')}
            onPress={() =>
              deleteAndLeave(
                (context) => deleteRecord(context, invoices, id),
                t('tax.invoice.deleted')
              )
            }
          />
        )
      }
      summary={
        <FormSummary
          label={t('tax.selfEmployed.estimatedTax')}
          cents={validInvoice ? calculateInvoiceTax(validInvoice) : ZERO_CENTS}
        />
      }
      submitLabel={t('tax.invoice.save')}
      onSubmit={(fields) =>
        saveAndLeave((context) => saveRecord(context, invoices, fields, id), t('tax.invoice.saved'))
      }>
      <WorkplaceField
        control={control}
        name="workplaceId"
        workplaces={workplaces}
        onValueChange={suggestRate}
      />
      <AmountField control={control} name="amountCents" label={t('money.amount')} />
      <View className="gap-1">
        <TextField
          control={control}
          name="taxRatePct"
          label={t('tax.invoice.taxRate')}
          inputMode="decimal"
          suffix="%"
        />
        <ChipGroup
          isScrollable
          label={t('tax.invoice.ratePresets')}
          options={RATE_PRESETS.map(({ key, ratePct }) => ({
            value: formatRate(ratePct),
            label: `${t(`tax.invoice.ratePreset.${key}`)} · ${formatPercent(ratePct)}`,
          }))}
          value={values.taxRatePct}
          onChange={(rate) =>
            form.setValue('taxRatePct', rate, { shouldDirty: true, shouldValidate: true })
          }
        />
      </View>
      <DateField control={control} name="issuedOn" label={t('tax.invoice.issuedOn')} />
      <TextField
        control={control}
        name="number"
        label={t('tax.invoice.number')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <EstimateDisclaimer />
    </FormScreen>
  );
}
