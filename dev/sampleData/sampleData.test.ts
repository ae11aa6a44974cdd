import { listWorkplaces } from '~/database/queries/workplaces';
import { procedures, shifts } from '~/database/schema';
import { SAMPLE_DATA } from '~/dev/sampleData';
import { listAllBalances, listBalances } from '~/services/ledger';
import { createTestContext } from '~/test/createTestStore';

test('the physician has one overdue month', async () => {
  const context = await createTestContext();
  SAMPLE_DATA.physician(context);

  const overdueBalances = listAllBalances(context).filter(({ status }) => status === 'overdue');
  expect(overdueBalances).toMatchObject([
    { workplace: { id: 'upa' }, month: '2026-08', pendingCents: 280_000 },
  ]);
});

test('the long values reach seven digits in a month', async () => {
  const context = await createTestContext();
  SAMPLE_DATA.longValues(context);

  for (const { expectedCents } of listBalances(context, '2026-09')) {
    expect(expectedCents).toBeGreaterThanOrEqual(100_000_000);
  }
});

test('the usual history has 5 workplaces, 1,500 shifts and 6,000 procedures', async () => {
  const context = await createTestContext();
  SAMPLE_DATA.usualHistory(context);

  expect(listWorkplaces(context.database)).toHaveLength(5);
  expect(context.database.select().from(shifts).all()).toHaveLength(1500);
  expect(context.database.select().from(procedures).all()).toHaveLength(6000);
});
