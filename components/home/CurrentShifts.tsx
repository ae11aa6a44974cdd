import { OpenShiftCard } from '~/components/detection/OpenShiftCard';
import { NextShiftCard } from '~/components/home/NextShiftCard';
import { OffShiftCard } from '~/components/home/OffShiftCard';
import { useCurrentShifts } from '~/hooks/home/useHomeSummary';
import { useWorkplaces } from '~/hooks/useWorkplaces';

/** The open shifts, or else the next planned one. */
export function CurrentShifts() {
  const { openShifts, nextShift, canStartNextShift } = useCurrentShifts();
  const workplaces = useWorkplaces();
  const findWorkplace = (id?: string) => workplaces.find((workplace) => workplace.id === id);

  if (openShifts.length > 0) {
    return openShifts.map((shift) => {
      const workplace = findWorkplace(shift.workplaceId);
      return workplace && <OpenShiftCard key={shift.id} shift={shift} workplace={workplace} />;
    });
  }
  const nextWorkplace = findWorkplace(nextShift?.workplaceId);
  if (!nextShift || !nextWorkplace) return <OffShiftCard />;
  return <NextShiftCard shift={nextShift} workplace={nextWorkplace} canStart={canStartNextShift} />;
}
