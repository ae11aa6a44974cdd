import { useLocalSearchParams } from 'expo-router';

import { ShiftDetailScreen } from '~/components/shifts/detail/ShiftDetailScreen';

export default function ShiftRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ShiftDetailScreen key={id} shiftId={id} />;
}
