import type { Instant } from '~/domain/dates';
import type { PayTerms } from '~/domain/workplaces/payTerms';

export const WORKPLACE_COLORS = [
  'blue',
  'teal',
  'purple',
  'green',
  'pink',
  'indigo',
  'cyan',
  'slate',
] as const;
export type WorkplaceColor = (typeof WORKPLACE_COLORS)[number];

export interface Workplace {
  id: string;
  name: string;
  /** Two or three characters for calendar chips. */
  code: string;
  color: WorkplaceColor;
  cnpj: string | null;
  lat: number | null;
  lng: number | null;
  radiusM: number;
  timeZone: string;
  detectionEnabled: boolean;
  /** A workplace is active unless it is archived. */
  archived: boolean;
  archivedByDowngrade: boolean;
  createdAt: Instant;
}

export interface WorkplaceWithTerms extends Workplace {
  /** At least one row, in ascending order of `validFromMonth`. */
  terms: PayTerms[];
}
