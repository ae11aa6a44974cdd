import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AmountField,
  ChipGroup,
  DateField,
  DeleteButton,
  EstimateDisclaimer,
  FormScreen,
  MonthField,
  TextField,
} from '~/components/ui';
import { type TaxSlip, taxSlips } from '~/database/schema';
import { useRecordActions } from '~/hooks/money/useRecordActions';
import { useFormatter } from '~/hooks/useFormatter';
import { deleteRecord, saveRecord } from '~/services/money/records';
import { taxSlipFormSchema } from '~/utils/forms/taxFormSchemas';

const SLIP_NAMES = ['DAS', 'DARF', 'ISS', 'GPS'];

interface TaxSlipFormProps {
  /** A stored slip to edit, or the month and payment date of a new one. */
  taxSlip: Pick<TaxSlip, 'referenceMonth' | 'paidOn'> & Partial<TaxSlip>;
}

export function TaxSlipForm({ taxSlip }: TaxSlipFormProps) {
  const { t } = useTranslation();
  const { formatAmountInput } = useFormatter();
  const { id, referenceMonth, paidOn, description = '', amountCents = null } = taxSlip;
  const form = useForm({
    resolver: zodResolver(taxSlipFormSchema),
    defaultValues: {
      description,
      referenceMonth,
      paidOn,
      amountCents: formatAmountInput(amountCents),
    },
  });
  const { control } = form;
  const { saveAndLeave, deleteAndLeave } = useRecordActions(form);
  const descriptionText = useWatch({ control, name: 'description' });

  return (
    <FormScreen
      form={form}
      title={t(id ? 'tax.slip.editTitle' : 'tax.slip.newTitle')}
      actions={
        id && (
          <DeleteButton
            label={t('tax.slip.delete')}
            onPress={() =>
              deleteAndLeave(
                (context) => deleteRecord(context, taxSlips, id),
                t('tax.slip.deleted')
              )
            }
          />
        )
      }
      submitLabel={t('tax.slip.save')}
      onSubmit={(fields) =>
        saveAndLeave((context) => saveRecord(context, taxSlips, fields, id), t('tax.slip.saved'))
      }>
      <View className="gap-1">
        <TextField control={control} name="description" label={t('tax.slip.description')} />
        <ChipGroup
          label={t('tax.slip.presets')}
          options={SLIP_NAMES.map((name) => ({ value: name, label: name }))}
          value={descriptionText}
          onChange={(name) =>
            form.setValue('description', name, { shouldDirty: true, shouldValidate: true })
          }
        />
      </View>
      <AmountField control={control} name="amountCents" label={t('money.amount')} />
      <MonthField control={control} name="referenceMonth" label={t('tax.slip.referenceMonth')} />
      <DateField
        control={control}
        name="paidOn"
        label={t('tax.slip.paidOn')}
        placeholder={t('tax.slip.unpaid')}
        isClearable
      />
      <EstimateDisclaimer />
    </FormScreen>
  );
}
