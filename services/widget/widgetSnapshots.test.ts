import { getReceivables } from '~/services/ledger';
import { listWidgetSnapshots } from '~/services/widget/widgetSnapshots';
import { createTestContext } from '~/test/createTestStore';
import { insertPayment, insertShift, insertWorkplace } from '~/test/factories';

function listFigures(context) {
  return listWidgetSnapshots(context, getReceivables(context)).map((snapshot) => [
    snapshot.month,
    snapshot.hours,
    snapshot.shiftsDone,
    snapshot.receivableCents,
  ]);
}

test("later months start from zero hours and keep every month's debt", async () => {
  const context = await createTestContext();
  const workplace = insertWorkplace(context);
  insertShift(context, workplace, '2026-09-05 07:00', '2026-09-05 19:00');
  insertShift(context, workplace, '2026-10-05 07:00', '2026-10-05 19:30');
  insertShift(context, workplace, '2026-11-05 07:00', '2026-11-05 19:00', { status: 'planned' });

  expect(listFigures(context)).toEqual([
    ['2026-10', 12.5, 1, 300_000],
    ['2026-11', 0, 0, 300_000],
    ['2026-12', 0, 0, 300_000],
    ['2027-01', 0, 0, 300_000],
  ]);
});

test('a salary joins the receivable in each month that its terms cover, less an advance', async () => {
  const context = await createTestContext();
  const terms = { payType: 'monthly', rateCents: 1_000_000, validToMonth: '2026-12' };
  const workplace = insertWorkplace(context, { terms });
  insertPayment(context, workplace, { month: '2026-11', amountCents: 400_000 });

  expect(listFigures(context)).toEqual([
    ['2026-10', 0, 0, 1_000_000],
    ['2026-11', 0, 0, 1_600_000],
    ['2026-12', 0, 0, 2_600_000],
    ['2027-01', 0, 0, 2_600_000],
  ]);
});

test("a closed shift in the next month is counted once in that month's receivable", async () => {
  const context = await createTestContext();
  insertShift(context, insertWorkplace(context), '2026-11-01 07:00', '2026-11-01 19:00');

  expect(listFigures(context).slice(0, 2)).toEqual([
    ['2026-10', 0, 0, 150_000],
    ['2026-11', 12, 1, 150_000],
  ]);
});
