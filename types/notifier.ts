import type { Instant } from '~/domain/dates';

export interface ScheduledNotification {
  id: string;
  title: string;
  body: string;
  /** A future instant. */
  deliverAt: Instant;
  /** The route that a tap opens. */
  path: string;
}

export interface Notifier {
  requestPermission(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  /** Posts a silent notification. Does nothing without permission. */
  notify(title: string, body: string): Promise<void>;
  /** Makes `notifications` the complete pending set, cancelling all others. */
  replaceScheduled(notifications: ScheduledNotification[]): Promise<void>;
  /** Cancels pending notifications and dismisses delivered ones. */
  clearAll(): Promise<void>;
  /** Calls `listener` with the path of a tapped notification, also after a cold start. */
  onOpen(listener: (path: string) => void): () => void;
}
