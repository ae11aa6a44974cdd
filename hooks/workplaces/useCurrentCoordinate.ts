import { useMutation } from '@tanstack/react-query';

import { usePlatform } from '~/contexts/PlatformContext';
import type { Coordinate } from '~/types/geofencing';

export type LocateFailure = 'denied' | 'serviceDisabled' | 'approximate' | 'noFix';

/** Reads one fix for the workplace's pin, asking for permission first if needed. */
export function useCurrentCoordinate(onLocate: (coordinate: Coordinate) => void) {
  const { geofencing } = usePlatform().adapters;

  async function locateDevice(): Promise<LocateFailure | null> {
    const isGranted = (permission: string) => permission === 'always' || permission === 'whenInUse';
    let access = await geofencing.getAccess();
    if (!isGranted(access.permission)) access = await geofencing.requestAccess();
    if (!access.isServiceEnabled) return 'serviceDisabled';
    if (!isGranted(access.permission)) return 'denied';
    if (!access.isPrecise) return 'approximate';

    const coordinate = await geofencing.getCurrentCoordinate();
    if (!coordinate) return 'noFix';
    onLocate(coordinate);
    return null;
  }

  const { mutate, isPending, isError, data } = useMutation({ mutationFn: locateDevice });
  return { locate: mutate, isLocating: isPending, failure: isError ? ('noFix' as const) : data };
}
