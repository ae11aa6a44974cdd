import { DISTANT_GAP_M } from '~/domain/detection/thresholds';
import type { Workplace } from '~/domain/workplaces/workplace';

export const METERS_PER_DEGREE = 111_195;

/** Uses an equirectangular projection, which is accurate at the scale of the threshold. */
export function areDistant(left: Workplace, right: Workplace): boolean {
  if (left.lat === null || left.lng === null || right.lat === null || right.lng === null) {
    return false;
  }
  const longitudeScale = Math.cos((left.lat * Math.PI) / 180);
  const degrees = Math.hypot(left.lat - right.lat, (left.lng - right.lng) * longitudeScale);
  return degrees * METERS_PER_DEGREE - left.radiusM - right.radiusM > DISTANT_GAP_M;
}
