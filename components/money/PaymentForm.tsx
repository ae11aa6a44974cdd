import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormSummary } from '~/components/money/FormSummary';
import { OtherMonthsField } from '~/components/money/OtherMonthsField';
import { PaymentRow } from '~/components/money/PaymentRow';
import { RemainderFields } from '~/components/money/RemainderFields';
import { WorkplaceField } from '~/components/money/WorkplaceField';
import {
  AmountField,
  Chip,
  DateField,
  DeleteButton,
  EstimateDisclaimer,
  FormScreen,
  ListGroup,
  MonthField,
} from '~/components/ui';
import type { Payment } from '~/database/schema';
import { sumRemainders } from '~/domain/payments/allocation';
import { usePaymentForm } from '~/hooks/money/usePaymentForm';
import { useFormatter } from '~/hooks/useFormatter';
import { useWorkplaces } from '~/hooks/useWorkplaces';
import type { PaymentFormInput } from '~/utils/forms/paymentFormValues';

interface PaymentFormProps {
  defaultValues: PaymentFormInput;
  /** The payment to edit. */
  payment?: Payment;
}

export function PaymentForm({ defaultValues, payment }: PaymentFormProps) {
  const { t } = useTranslation();
  const { formatAmount, formatMonthTitle } = useFormatter();
  const workplaces = useWorkplaces();
  const state = usePaymentForm(defaultValues, payment);
  const { form, allocations, pendingCents, fullPaymentCents, overpaidCents } = state;
  const { control } = form;
  const isEstimatedNet = state.isFullPayment && fullPaymentCents < pendingCents;

  return (
    <FormScreen
      form={form}
      title={t(payment ? 'money.payment.editTitle' : 'money.payment.newTitle')}
      actions={
        payment && (
          <DeleteButton
            label={t('money.payment.delete')}
            onPress={() => state.deletePayment(payment.id)}
          />
        )
      }
      summary={
        overpaidCents > 0 ? (
          <FormSummary label={t('money.overpaid')} cents={overpaidCents} />
        ) : (
          <FormSummary label={t('money.payment.pendingAfter')} cents={sumRemainders(allocations)} />
        )
      }
      submitLabel={t('money.payment.save')}
      onSubmit={state.savePayment}>
      <WorkplaceField
        control={control}
        name="workplaceId"
        workplaces={workplaces}
        onValueChange={state.resetTargets}
      />
      <MonthField
        control={control}
        name="month"
        label={t('money.payment.month')}
        onValueChange={state.resetTargets}
      />
      <View className="gap-1">
        <AmountField
          control={control}
          name="amount"
          label={t('money.payment.amount')}
          hint={
            isEstimatedNet
              ? t('money.payment.netHint')
              : t('money.payment.monthPending', { amount: formatAmount(pendingCents) })
          }
        />
        {pendingCents > 0 && (
          <View className="flex-row">
            <Chip
              icon="check-all"
              label={t('money.payment.inFull', { amount: formatAmount(fullPaymentCents) })}
              isSelected={state.isFullPayment}
              onPress={state.fillFullPayment}
            />
          </View>
        )}
      </View>
      <OtherMonthsField targets={state.otherTargets} onValueChange={state.resetRemainder} />
      <RemainderFields remainderCents={state.remainderCents} />
      <DateField control={control} name="receivedOn" label={t('money.payment.receivedOn')} />
      {allocations.length > 1 && (
        <ListGroup title={t('money.payment.allocation')}>
          {allocations.map((allocation) => (
            <PaymentRow
              key={allocation.month}
              title={formatMonthTitle(allocation.month)}
              payment={allocation}
            />
          ))}
        </ListGroup>
      )}
      <EstimateDisclaimer />
    </FormScreen>
  );
}
