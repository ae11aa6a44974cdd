import { allocateDeposit, applyRemainder } from '~/domain/payments/allocation';
import { commitChange } from '~/services/commitChange';
import { createDatabaseContext } from '~/services/databaseContext';
import { getBalance } from '~/services/ledger';
import { deletePayment, recordDeposit, updatePayment } from '~/services/money/payments';
import { listPaymentTargets } from '~/services/money/paymentTargets';
import { linkPaymentToShift, markShiftPaid, unmarkShiftPaid } from '~/services/money/shiftPayment';
import { createTestStore } from '~/test/createTestStore';
import { insertPayment, insertWorkplace } from '~/test/factories';
import { insertDayShifts, insertSalariedWorkplace } from '~/test/moneyFactories';
import { listAllPayments } from '~/test/storedRecords';

let store, context, workplace, shifts;
beforeEach(async () => {
  store = await createTestStore();
  context = createDatabaseContext(store.database, store.adapters);
  workplace = insertWorkplace(context);
  shifts = insertDayShifts(context, workplace, ['2026-09-05', '2026-10-05', '2026-10-06']);
});

function createDeposit(workplaceId, amountCents, remainderKind = 'owed', editedPayment) {
  const targets = listPaymentTargets(context, workplaceId, '2026-10', editedPayment);
  const allocations = applyRemainder(allocateDeposit(amountCents, targets), remainderKind, null);
  return { workplaceId, receivedOn: '2026-10-20', allocations };
}

test('a R$ 12,000 salary received net leaves nothing pending', () => {
  const { id } = insertSalariedWorkplace(context);
  const [{ fullPaymentCents }] = listPaymentTargets(context, id, '2026-10');
  recordDeposit(context, createDeposit(id, fullPaymentCents, 'withheld'));
  expect(getBalance(context, id, '2026-10')).toMatchObject({
    receivedCents: 889_236,
    withheldCents: 310_764,
    pendingCents: 0,
    status: 'settled',
  });
});

test('one deposit is stored as one payment per month that it reaches', () => {
  recordDeposit(context, createDeposit(workplace.id, 200_000));
  expect(listAllPayments(context)).toMatchObject([
    { month: '2026-09', amountCents: 150_000, receivedOn: '2026-10-20' },
    { month: '2026-10', amountCents: 50_000, receivedOn: '2026-10-20' },
  ]);
});

test('a month that a deposit does not reach gets no payment', () => {
  recordDeposit(context, createDeposit(workplace.id, 100_000));
  expect(listAllPayments(context)).toMatchObject([{ month: '2026-09', amountCents: 100_000 }]);
});

test('an archived workplace takes payments', () => {
  const { id } = insertSalariedWorkplace(context, {}, { archived: true });
  recordDeposit(context, createDeposit(id, 500_000));
  expect(getBalance(context, id, '2026-10').pendingCents).toBe(700_000);
});

test('an edited payment does not count against itself', () => {
  const payment = insertPayment(context, workplace, { amountCents: 90_000, withheldCents: 10_000 });
  expect(listPaymentTargets(context, workplace.id, '2026-10', payment)).toEqual([
    { month: '2026-10', pendingCents: 300_000, fullPaymentCents: 300_000 },
  ]);
});

test('a payment moved to another month loses its shift', () => {
  markShiftPaid(context, shifts[0].id);
  const [payment] = listAllPayments(context);
  updatePayment(context, payment.id, createDeposit(workplace.id, 150_000, 'owed', payment));
  expect(listAllPayments(context)).toMatchObject([{ month: '2026-10', shiftId: null }]);
});

describe('a failure at any statement leaves the payments as they were', () => {
  let payment;
  beforeEach(() => {
    payment = insertPayment(context, workplace, { amountCents: 200_000 });
    markShiftPaid(context, shifts[2].id);
    insertDayShifts(context, workplace, ['2026-10-07']);
  });

  test.each([
    ['deposit', () => recordDeposit(context, createDeposit(workplace.id, 200_000, 'withheld'))],
    [
      'edit',
      () => updatePayment(context, payment.id, createDeposit(workplace.id, 1, 'owed', payment)),
    ],
    ['deletion', () => deletePayment(context, payment.id)],
    ['marking', () => markShiftPaid(context, shifts[1].id)],
    ['linking', () => linkPaymentToShift(context, shifts[1].id, payment.id)],
    ['unmarking', () => unmarkShiftPaid(context, shifts[2].id)],
  ])('%s', async (_name, applyChange) => {
    const paymentsBefore = listAllPayments(context);

    /** Returns null when the statement at `failingIndex` was reached. */
    function commitWithFailure(failingIndex) {
      let statementIndex = 0;
      let isCommitted = false;
      const unsubscribe = store.adapters.databases.onStatement((sql) => {
        if (!isCommitted && statementIndex++ === failingIndex) throw new Error('injected failure');
        isCommitted ||= sql.startsWith('commit');
      });
      try {
        return commitChange(store, applyChange);
      } catch {
        return null;
      } finally {
        unsubscribe();
      }
    }

    let failingIndex = 0;
    let committed;
    while (!(committed = commitWithFailure(failingIndex)) && failingIndex++ < 100) {
      expect(listAllPayments(context)).toEqual(paymentsBefore);
    }
    await committed.deviceSynced;
    expect(failingIndex).toBeGreaterThanOrEqual(4);
    expect(listAllPayments(context)).not.toEqual(paymentsBefore);
  });
});
