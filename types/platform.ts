import type { AppDatabase } from '~/database/types';
import type { Instant } from '~/domain/dates';
import type { Billing } from '~/types/billing';
import type { CrashReporter } from '~/types/crashReporter';
import type { Files } from '~/types/files';
import type { Geofencing } from '~/types/geofencing';
import type { IdentityProviders } from '~/types/identity';
import type { Notifier } from '~/types/notifier';
import type { Widget } from '~/types/widget';

export type Unsubscribe = () => void;

export interface DatabaseConnection {
  database: AppDatabase;
  close(): void;
}

export type DeviceStoreKey =
  | 'activeAccountId'
  | 'deletedAccountId'
  | 'installationId'
  | 'knownAccounts'
  | 'language'
  | 'pendingDeletions'
  | 'pendingInviteCode'
  | 'registeredGeofences'
  | 'theme';

/** Synchronous storage for values that belong to the device and not to an account. */
export interface DeviceStore {
  get(key: DeviceStoreKey): string | null;
  set(key: DeviceStoreKey, value: string): void;
  remove(key: DeviceStoreKey): void;
}

/** `get` rejects when the keychain is unreadable, which does not mean that the token is absent. */
export interface TokenStore {
  get(): Promise<string | null>;
  set(token: string): Promise<void>;
  clear(): Promise<void>;
}

export interface Clock {
  now(): Instant;
  /** The device's IANA time zone. */
  getTimeZone(): string;
}

export interface Network {
  apiUrl: string;
  fetch(request: Request): Promise<Response>;
  /** Calls `listener` with the current state, then on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface Device {
  appVersion: string;
  /** The device's preferred BCP 47 language tag. */
  getLanguageTag(): string;
  onForeground(listener: () => void): Unsubscribe;
  openSystemSettings(): Promise<void>;
  playSuccessHaptic(): void;
  copyText(text: string): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface Random {
  createId(): string;
  getBytes(byteCount: number): Uint8Array;
}

/** Everything that the app needs from the device, free of React. */
export interface PlatformAdapters {
  /** Opens the account's file with foreign keys enforced. Does not migrate it. */
  openDatabase(accountId: string): Promise<DatabaseConnection>;
  /** Deletes the account's file if it exists. Its connection must be closed. */
  deleteDatabase(accountId: string): Promise<void>;
  billing: Billing;
  clock: Clock;
  crashReporter: CrashReporter;
  device: Device;
  deviceStore: DeviceStore;
  files: Files;
  geofencing: Geofencing;
  identityProviders: IdentityProviders;
  network: Network;
  notifier: Notifier;
  random: Random;
  tokenStore: TokenStore;
  widget: Widget;
}
