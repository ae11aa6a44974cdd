import { useLocalSearchParams } from 'expo-router';

import { BalanceScreen } from '~/components/money/BalanceScreen';
import { useMonthParam } from '~/hooks/useMonthParam';

export default function BalanceRoute() {
  const { workplaceId } = useLocalSearchParams<{ workplaceId?: string }>();
  return <BalanceScreen workplaceId={workplaceId} month={useMonthParam()} />;
}
