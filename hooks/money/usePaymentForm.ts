import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Payment } from '~/database/schema';
import {
  clampToZero,
  MAX_AMOUNT_CENTS,
  parseAmount,
  subtractCents,
  sumCents,
  ZERO_CENTS,
} from '~/domain/money';
import {
  allocateDeposit,
  applyRemainder,
  getSettledCents,
  sumRemainders,
} from '~/domain/payments/allocation';
import { usePaymentTargets } from '~/hooks/money/usePaymentTargets';
import { useRecordActions } from '~/hooks/money/useRecordActions';
import { useFormatter } from '~/hooks/useFormatter';
import { deletePayment, recordDeposit, updatePayment } from '~/services/money/payments';
import { asErrorKey } from '~/utils/forms/fieldSchemas';
import {
  type PaymentFormInput,
  paymentFormSchema,
  UNANSWERED_REMAINDER,
} from '~/utils/forms/paymentFormValues';

const SETTLEMENT_FIELDS = [
  'workplaceId',
  'month',
  'amount',
  'remainderKind',
  'remainderAmount',
] as const;

/** Derives what the payment form would store from its current text, and stores it. */
export function usePaymentForm(defaultValues: PaymentFormInput, payment?: Payment) {
  const { t } = useTranslation();
  const { formatAmountInput } = useFormatter();
  const form = useForm({ resolver: zodResolver(paymentFormSchema), defaultValues });
  const { saveAndLeave, deleteAndLeave } = useRecordActions(form);
  const values = { ...defaultValues, ...useWatch({ control: form.control }) };
  const { workplaceId, month, receivedOn } = values;

  const allTargets = usePaymentTargets(workplaceId, month, payment);
  const targets = allTargets.filter(
    (target) => target.month === month || values.otherMonths.includes(target.month)
  );
  const pendingCents = sumCents(targets.map((target) => target.pendingCents));
  const fullPaymentCents = sumCents(targets.map((target) => target.fullPaymentCents));
  const amountCents = parseAmount(values.amount);
  const depositAllocations = allocateDeposit(amountCents ?? ZERO_CENTS, targets);
  const allocations = applyRemainder(
    depositAllocations,
    amountCents === null ? 'owed' : values.remainderKind,
    parseAmount(values.remainderAmount)
  );
  const settledCents = sumCents(allocations.map(getSettledCents));

  function setValues(changes: Partial<PaymentFormInput>) {
    form.setValues(changes, { shouldDirty: true, shouldValidate: true });
  }

  function rejectAmount(errorKey: string) {
    form.setError('amount', { message: errorKey }, { shouldFocus: true });
    return false;
  }

  function savePayment() {
    // The form shows one kind of remainder, so a change of date alone keeps the stored amounts.
    const isDateOnly = SETTLEMENT_FIELDS.every((name) => values[name] === defaultValues[name]);
    const rows = payment && isDateOnly ? [payment] : allocations;
    if (rows.every((row) => getSettledCents(row) === 0)) {
      return rejectAmount(asErrorKey('common.validation.amountNotPositive'));
    }
    if (rows.some((row) => Math.max(row.withheldCents, row.writtenOffCents) > MAX_AMOUNT_CENTS)) {
      return rejectAmount(asErrorKey('money.payment.remainderTooLarge'));
    }
    const deposit = { workplaceId, receivedOn, allocations: rows };
    return saveAndLeave(
      (context) =>
        payment ? updatePayment(context, payment.id, deposit) : recordDeposit(context, deposit),
      t('money.payment.saved')
    );
  }

  return {
    form,
    otherTargets: allTargets.filter((target) => target.month !== month),
    allocations,
    pendingCents,
    fullPaymentCents,
    isFullPayment: amountCents === fullPaymentCents && values.remainderKind === 'withheld',
    remainderCents: amountCents === null ? ZERO_CENTS : sumRemainders(depositAllocations),
    overpaidCents: clampToZero(subtractCents(settledCents, pendingCents)),
    fillFullPayment: () =>
      setValues({
        amount: formatAmountInput(fullPaymentCents),
        remainderKind: 'withheld',
        remainderAmount: '',
      }),
    /** An answer about one debt's remainder must not settle another debt. */
    resetRemainder: () => setValues(UNANSWERED_REMAINDER),
    resetTargets: () => setValues({ ...UNANSWERED_REMAINDER, otherMonths: [] }),
    savePayment,
    deletePayment: (id: string) =>
      deleteAndLeave((context) => deletePayment(context, id), t('money.payment.deleted')),
  };
}
