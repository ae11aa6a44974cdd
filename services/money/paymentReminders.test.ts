import { getReceivables } from '~/services/ledger';
import { listPaymentReminders } from '~/services/money/paymentReminders';
import { createTestContext } from '~/test/createTestStore';
import { insertPayment, insertWorkplace, parseInstant } from '~/test/factories';
import { insertDayShifts, insertSalariedWorkplace } from '~/test/moneyFactories';

const listReminders = (context) => listPaymentReminders(context, getReceivables(context), 'en');

async function createContextWithDebt(now) {
  const context = await createTestContext({ now: parseInstant(now) });
  const workplace = insertWorkplace(context, { id: 'upa' });
  insertDayShifts(context, workplace, ['2026-10-05']);
  return { context, workplace };
}

test('an unpaid month has a reminder on the morning after its due date', async () => {
  const { context } = await createContextWithDebt('2026-10-21 14:00');
  expect(listReminders(context)).toEqual([
    {
      id: 'payment-upa-2026-10',
      title: 'Has UPA Vila Mariana paid?',
      body: 'The pay for October 2026 was due yesterday, and R$\u00a01,500.00 is still pending.',
      deliverAt: Date.parse('2026-11-06T12:00:00Z'),
      path: '/owed',
    },
  ]);
});

test('a paid month has no reminder', async () => {
  const { context, workplace } = await createContextWithDebt('2026-10-21 14:00');
  insertPayment(context, workplace, { amountCents: 150_000 });
  expect(listReminders(context)).toEqual([]);
});

test.each([
  ['2026-11-06 08:59', 1],
  ['2026-11-06 09:00', 0],
])('at %s there are %i reminders left to deliver', async (now, expectedCount) => {
  const { context } = await createContextWithDebt(now);
  expect(listReminders(context)).toHaveLength(expectedCount);
});

test('only the next 20 due dates have reminders', async () => {
  const context = await createTestContext();
  for (let payDay = 25; payDay >= 1; payDay--) insertSalariedWorkplace(context, { payDay });
  const reminders = listReminders(context);
  expect(reminders).toHaveLength(20);
  expect(reminders.at(-1).deliverAt).toBe(parseInstant('2026-11-21 09:00'));
});
