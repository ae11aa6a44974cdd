import type { Receivables } from '~/domain/ledger/receivables';
import type { AccountStore } from '~/services/accountStore';
import { createDatabaseContext } from '~/services/databaseContext';
import { listWidgetSnapshots } from '~/services/widget/widgetSnapshots';

export async function refreshWidget(
  { database, adapters }: AccountStore,
  receivables: Receivables
): Promise<void> {
  const context = createDatabaseContext(database, adapters);
  await adapters.widget.write(listWidgetSnapshots(context, receivables));
}
