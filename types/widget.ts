import type { Instant, Month } from '~/domain/dates';
import type { Cents } from '~/domain/money';

export interface WidgetSnapshot {
  month: Month;
  hours: number;
  shiftsDone: number;
  receivableCents: Cents;
  updatedAt: Instant;
}

export interface Widget {
  /** `snapshots` holds the current month first, then the following months. */
  write(snapshots: WidgetSnapshot[]): Promise<void>;
  clear(): Promise<void>;
}
