import { useLocalSearchParams } from 'expo-router';

import { NewPayItemScreen } from '~/components/tax/NewPayItemScreen';
import { useMonthParam } from '~/hooks/useMonthParam';

export default function NewPayItemRoute() {
  const { workplaceId } = useLocalSearchParams<{ workplaceId?: string }>();
  return <NewPayItemScreen workplaceId={workplaceId} month={useMonthParam()} />;
}
