import { readFileSync } from 'node:fs';
import path from 'node:path';

import { sumBalances } from '~/domain/ledger/monthBalance';
import { NO_PORTFOLIO_FILTER } from '~/domain/procedures/portfolio';
import { readBackup } from '~/services/backup/readBackup';
import { restoreBackup } from '~/services/backup/restoreBackup';
import { readPortfolio } from '~/services/documents/portfolio';
import { listAllBalances } from '~/services/ledger';
import { createTestContext } from '~/test/createTestStore';
import { buildPickedFile } from '~/test/exportFactories';

// Users hold files like these fixtures, so every release must open them unchanged.
function readFixture(fileName) {
  return readFileSync(path.join(__dirname, 'fixtures', fileName));
}

function expectSampleTotals(context) {
  expect(sumBalances(listAllBalances(context))).toMatchObject({
    counted: { shiftCount: 2, countedMinutes: 1440 },
    unconfirmed: { shiftCount: 1 },
    forecast: { shiftCount: 1 },
    expectedCents: 2_670_000,
    receivedCents: 999_664,
    withheldCents: 300_336,
    pendingCents: 1_370_000,
  });
  expect(readPortfolio(context.database, NO_PORTFOLIO_FILTER).totals).toEqual([
    { name: 'Intubação orotraqueal', category: 'airway', quantity: 2 },
  ]);
}

test('a database of the first release opens with its totals', async () => {
  const databaseFiles = [['test-account', readFixture('account-v1.db')]];

  expectSampleTotals(await createTestContext({ databaseFiles }));
});

test('an export of the first format restores with its totals', async () => {
  const context = await createTestContext();
  const file = buildPickedFile(readFixture('backup-v1.json').toString());

  restoreBackup(context, (await readBackup(context.database, file)).records);

  expectSampleTotals(context);
});
