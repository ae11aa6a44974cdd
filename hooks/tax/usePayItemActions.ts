import { useTranslation } from 'react-i18next';

import { useDialog } from '~/contexts/DialogContext';
import { payItems } from '~/database/schema';
import type { Month } from '~/domain/dates';
import type { PayItem } from '~/domain/ledger/payItem';
import { useRecordActions } from '~/hooks/money/useRecordActions';
import { useFormatter } from '~/hooks/useFormatter';
import { changePayItemFromMonth, endPayItem } from '~/services/money/payItems';
import { deleteRecord, saveRecord } from '~/services/money/records';

/** Whether `item` applies in `month` and already applied before it. */
function continuesInMonth(item: Omit<PayItem, 'id'>, month: Month): boolean {
  return item.validFromMonth < month && month <= (item.validToMonth ?? month);
}

/** `month` is the payslip from which the form was opened. */
export function usePayItemActions(form: { reset(): void }, month: Month) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();
  const { choose } = useDialog();
  const { saveAndLeave, deleteAndLeave } = useRecordActions(form);

  function chooseScope() {
    return choose({
      title: t('tax.payItem.scopeTitle'),
      choices: [
        {
          value: 'fromMonth',
          label: t('tax.payItem.scopeFromMonth', { month: formatMonth(month) }),
          variant: 'primary',
        },
        { value: 'all', label: t('tax.payItem.scopeAll') },
      ],
    });
  }

  async function savePayItem(values: Omit<PayItem, 'id'>, item?: PayItem) {
    const affectsEarlierMonths =
      item?.validFromMonth === values.validFromMonth &&
      continuesInMonth(item, month) &&
      continuesInMonth(values, month);
    const scope = affectsEarlierMonths ? await chooseScope() : 'all';
    if (scope === null) return false;
    return saveAndLeave(
      (context) =>
        item && scope === 'fromMonth'
          ? changePayItemFromMonth(context, item, values, month)
          : saveRecord(context, payItems, values, item?.id),
      t('tax.payItem.saved')
    );
  }

  async function deletePayItem(item: PayItem) {
    const scope = continuesInMonth(item, month) ? await chooseScope() : 'all';
    if (scope === null) return;
    deleteAndLeave(
      (context) =>
        scope === 'fromMonth'
          ? endPayItem(context, item, month)
          : deleteRecord(context, payItems, item.id),
      t('tax.payItem.deleted')
    );
  }

  return { savePayItem, deletePayItem };
}
