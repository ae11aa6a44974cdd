import { NotFoundScreen } from '~/components/NotFoundScreen';
import { PayItemForm } from '~/components/tax/PayItemForm';
import { payItems } from '~/database/schema';
import { useRouteRecord } from '~/hooks/money/useRouteRecord';
import { useMonthParam } from '~/hooks/useMonthParam';

export default function EditPayItemRoute() {
  const item = useRouteRecord(payItems);
  const month = useMonthParam();
  if (!item) return <NotFoundScreen />;
  return <PayItemForm month={month} workplaceId={item.workplaceId} item={item} />;
}
