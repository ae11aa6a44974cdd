import { sql } from 'drizzle-orm';

import { listWorkplaces } from '~/database/queries/workplaces';
import { runTransaction } from '~/database/runTransaction';
import { createTestContext } from '~/test/createTestStore';
import { insertShift, insertWorkplace } from '~/test/factories';

test('rolls back every statement when the change throws', async () => {
  const context = await createTestContext();
  const applyChange = () => {
    insertWorkplace(context);
    throw new Error('injected failure');
  };

  expect(() => runTransaction(context.database, applyChange)).toThrow('injected failure');
  expect(listWorkplaces(context.database)).toEqual([]);
});

test('reports a full disk as the cause', async () => {
  const context = await createTestContext();
  const workplace = insertWorkplace(context);
  context.database.run(sql`pragma max_page_count = 1`);
  const applyChange = () => {
    for (let index = 0; index < 10; index++) {
      insertShift(context, workplace, '2026-10-05 07:00', '2026-10-05 19:00', {
        notes: 'x'.repeat(2000),
      });
    }
  };

  expect(() => runTransaction(context.database, applyChange)).toThrow('disk is full');
});
