import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, IconTile, ListGroup, ListRow } from '~/components/ui';
import { useDialog } from '~/contexts/DialogContext';
import type { Payment } from '~/database/schema';
import { getMonthOfDate } from '~/domain/dates';
import type { Cents } from '~/domain/money';
import type { Shift } from '~/domain/shifts/shift';
import { useShiftPaymentState } from '~/hooks/money/useShiftPayment';
import { useCommitChange } from '~/hooks/useCommitChange';
import { useFormatter } from '~/hooks/useFormatter';
import { linkPaymentToShift, markShiftPaid, unmarkShiftPaid } from '~/services/money/shiftPayment';

const NEW_PAYMENT = 'newPayment';

/** Marks a shift paid, or shows that it is. Renders nothing for a shift that cannot be paid. */
export function MarkPaidButton({ shift }: { shift: Shift }) {
  const { t } = useTranslation();
  const { formatAmount, formatShortDate } = useFormatter();
  const router = useRouter();
  const { choose } = useDialog();
  const { commit, commitWithUndo } = useCommitChange();
  const state = useShiftPaymentState(shift);

  const formatPayment = (payment: Payment) => ({
    amount: formatAmount(payment.amountCents),
    date: formatShortDate(payment.receivedOn),
  });

  function choosePayment(amountCents: Cents, unlinkedPayments: Payment[]) {
    return choose({
      title: t('money.markPaid.coverTitle'),
      message: t('money.markPaid.coverMessage'),
      choices: [
        ...unlinkedPayments.map((payment) => ({
          value: payment.id,
          label: t('money.markPaid.covered', formatPayment(payment)),
        })),
        {
          value: NEW_PAYMENT,
          label: t('money.markPaid.newPayment', { amount: formatAmount(amountCents) }),
        },
      ],
    });
  }

  async function markPaid() {
    if (state.kind !== 'unpaid') {
      const params = { workplaceId: shift.workplaceId, month: getMonthOfDate(shift.startDate) };
      router.push({ pathname: '/payments/new', params });
      return;
    }
    const choice =
      state.unlinkedPayments.length > 0
        ? await choosePayment(state.amountCents, state.unlinkedPayments)
        : NEW_PAYMENT;
    if (choice === null) return;
    commit(
      (context) =>
        choice === NEW_PAYMENT
          ? markShiftPaid(context, shift.id)
          : linkPaymentToShift(context, shift.id, choice),
      t('money.markPaid.marked')
    );
  }

  function unmarkPaid() {
    commitWithUndo((context) => unmarkShiftPaid(context, shift.id), t('money.markPaid.unmarked'));
  }

  if (state.kind === 'notPayable') return null;
  if (state.kind === 'unpaid' || state.kind === 'paidWithMonth') {
    return <Button label={t('money.markPaid.action')} icon="cash-check" onPress={markPaid} />;
  }
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon="check" tone="success" />}
        title={t('money.markPaid.paid')}
        subtitle={
          state.kind === 'linked'
            ? t('money.markPaid.paidOn', formatPayment(state.payment))
            : t('money.markPaid.monthSettled')
        }
        trailing={
          state.kind === 'linked' && (
            <Button
              label={t('money.markPaid.unmark')}
              variant="text"
              size="small"
              onPress={unmarkPaid}
            />
          )
        }
      />
    </ListGroup>
  );
}
