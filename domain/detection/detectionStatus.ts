import type { Workplace } from '~/domain/workplaces/workplace';
import type { Coordinate, LocationAccess } from '~/types/geofencing';

type LocationProblem = 'serviceOff' | 'permission' | 'approximate';
type DetectionStatus = 'active' | 'unused' | LocationProblem;

export function isMonitored<Row extends Workplace>(workplace: Row): workplace is Row & Coordinate {
  return workplace.detectionEnabled && !workplace.archived && workplace.lat !== null;
}

/** Of several problems, returns the one that must be fixed first. */
export function getDetectionStatus(
  access: LocationAccess,
  monitoredCount: number
): DetectionStatus {
  if (monitoredCount === 0) return 'unused';
  if (!access.isServiceEnabled) return 'serviceOff';
  if (access.permission !== 'always') return 'permission';
  return access.isPrecise ? 'active' : 'approximate';
}

export function isLocationProblem(status: DetectionStatus | undefined): status is LocationProblem {
  return status === 'serviceOff' || status === 'permission' || status === 'approximate';
}
