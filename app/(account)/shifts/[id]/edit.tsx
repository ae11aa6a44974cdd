import { useLocalSearchParams } from 'expo-router';

import { ShiftDetailScreen } from '~/components/shifts/detail/ShiftDetailScreen';
import { ShiftFormScreen } from '~/components/shifts/form/ShiftFormScreen';
import { useShiftDetail } from '~/hooks/shifts/useShiftDetail';
import { useFormatter } from '~/hooks/useFormatter';
import { toFormValues } from '~/utils/forms/shiftFormValues';

export default function EditShiftRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const formatter = useFormatter();
  const detail = useShiftDetail(id);
  // The detail screen explains both a missing and a read-only shift.
  if (!detail || detail.workplace.archived) return <ShiftDetailScreen shiftId={id} />;
  return <ShiftFormScreen key={id} baseValues={toFormValues(detail, formatter)} detail={detail} />;
}
