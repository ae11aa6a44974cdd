import { useLocalSearchParams } from 'expo-router';

import { NewPaymentScreen } from '~/components/money/NewPaymentScreen';
import { useMonthParam } from '~/hooks/useMonthParam';

export default function NewPaymentRoute() {
  const { workplaceId } = useLocalSearchParams<{ workplaceId?: string }>();
  return <NewPaymentScreen workplaceId={workplaceId} month={useMonthParam()} />;
}
