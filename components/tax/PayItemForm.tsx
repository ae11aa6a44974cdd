import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { WorkplaceField } from '~/components/money/WorkplaceField';
import { PayItemTaxFields } from '~/components/tax/PayItemTaxFields';
import {
  AmountField,
  ChipGroup,
  ChoiceField,
  DeleteButton,
  EstimateDisclaimer,
  Field,
  FormScreen,
  MonthField,
  TextField,
} from '~/components/ui';
import type { Month } from '~/domain/dates';
import { PAY_ITEM_KINDS, type PayItem } from '~/domain/ledger/payItem';
import {
  PAY_ITEM_PRESETS,
  type PayItemPresetKey,
  TAXED_EARNING,
  UNTAXED_DEDUCTION,
} from '~/domain/tax/payItemPresets';
import type { Workplace } from '~/domain/workplaces/workplace';
import { usePayItemActions } from '~/hooks/tax/usePayItemActions';
import { useFormatter } from '~/hooks/useFormatter';
import { type PayItemFormInput, payItemFormSchema } from '~/utils/forms/taxFormSchemas';

const PRESET_KEYS = Object.keys(PAY_ITEM_PRESETS) as PayItemPresetKey[];
const FREQUENCIES = ['once', 'recurring'] as const;

interface PayItemFormProps {
  month: Month;
  workplaceId: string;
  /** The choices for a new item. */
  workplaces?: readonly Workplace[];
  /** The item to edit. */
  item?: PayItem;
}

export function PayItemForm({ month, workplaceId, workplaces = [], item }: PayItemFormProps) {
  const { t } = useTranslation();
  const { formatAmountInput } = useFormatter();
  const isSingleMonth = item !== undefined && item.validFromMonth === item.validToMonth;
  const defaultValues: PayItemFormInput = {
    ...TAXED_EARNING,
    ...(item ?? { workplaceId, name: '', validFromMonth: month, validToMonth: null }),
    ...(isSingleMonth && { frequency: 'once', validToMonth: null }),
    amountCents: formatAmountInput(item?.amountCents ?? null),
  };
  const form = useForm({ resolver: zodResolver(payItemFormSchema), defaultValues });
  const { control } = form;
  const { savePayItem, deletePayItem } = usePayItemActions(form, month);
  const [name, frequency, taxation] = useWatch({
    control,
    name: ['name', 'frequency', 'taxation'],
  });
  const getPresetName = (key: PayItemPresetKey) => t(`tax.payItem.preset.${key}`);

  function setValues(changes: Partial<PayItemFormInput>) {
    form.setValues(changes, { shouldDirty: true, shouldValidate: true });
  }

  /** An earning's bases would turn a deduction into lost pay, so each kind starts from its own. */
  function resetTaxBases(kind: PayItem['kind']) {
    setValues({ ...(kind === 'earning' ? TAXED_EARNING : UNTAXED_DEDUCTION), frequency });
  }

  return (
    <FormScreen
      form={form}
      title={t(item ? 'tax.payItem.editTitle' : 'tax.payItem.newTitle')}
      actions={
        item && <DeleteButton label={t('tax.payItem.delete')} onPress={() => deletePayItem(item)} />
      }
      submitLabel={t('tax.payItem.save')}
      onSubmit={(values) => savePayItem(values, item)}>
      {!item && (
        <>
          <WorkplaceField control={control} name="workplaceId" workplaces={workplaces} />
          <Field label={t('tax.payItem.presets')}>
            <ChipGroup
              isScrollable
              label={t('tax.payItem.presets')}
              options={PRESET_KEYS.map((key) => ({ value: key, label: getPresetName(key) }))}
              value={PRESET_KEYS.find((key) => getPresetName(key) === name)}
              onChange={(key) => setValues({ ...PAY_ITEM_PRESETS[key], name: getPresetName(key) })}
            />
          </Field>
        </>
      )}
      <TextField control={control} name="name" label={t('tax.payItem.name')} />
      <AmountField
        control={control}
        name="amountCents"
        label={t('money.amount')}
        hint={taxation === 'holidayPay' ? t('tax.payItem.holidayPayHint') : undefined}
      />
      <ChoiceField
        control={control}
        name="kind"
        variant="segments"
        label={t('tax.payItem.kindLabel')}
        options={PAY_ITEM_KINDS.map((value) => ({ value, label: t(`tax.payItem.kind.${value}`) }))}
        onValueChange={resetTaxBases}
      />
      <ChoiceField
        control={control}
        name="frequency"
        variant="segments"
        label={t('tax.payItem.frequency')}
        options={FREQUENCIES.map((value) => ({ value, label: t(`tax.payItem.${value}`) }))}
      />
      <MonthField
        control={control}
        name="validFromMonth"
        label={t(frequency === 'once' ? 'tax.payItem.month' : 'tax.payItem.fromMonth')}
      />
      {frequency === 'recurring' && (
        <MonthField
          control={control}
          name="validToMonth"
          label={t('tax.payItem.toMonth')}
          placeholder={t('tax.payItem.noEnd')}
          isClearable
        />
      )}
      <PayItemTaxFields />
      <EstimateDisclaimer />
    </FormScreen>
  );
}
