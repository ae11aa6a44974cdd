import type { ComponentType } from 'react';

import type { Coordinate } from '~/types/geofencing';
import type { IdentityProvider } from '~/types/identity';
import type { PlatformAdapters } from '~/types/platform';

export interface MapPickerProps {
  pin: Coordinate | null;
  radiusM: number;
  accessibilityLabel: string;
  onChange(pin: Coordinate): void;
}

/** Mounted only while open. `value` is `YYYY-MM-DD` in date mode and `HH:mm` in time mode. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: string;
  title: string;
  onConfirm(value: string): void;
  onCancel(): void;
}

export interface DocumentPreviewProps {
  html: string;
  title: string;
}

export interface ProviderButtonProps {
  provider: IdentityProvider;
  disabled: boolean;
  onPress(): void;
}

/** Components that render only on a phone. */
export interface PlatformComponents {
  DateTimePicker: ComponentType<DateTimePickerProps>;
  DocumentPreview: ComponentType<DocumentPreviewProps>;
  MapPicker: ComponentType<MapPickerProps>;
  ProviderButton: ComponentType<ProviderButtonProps>;
}

export interface AppPlatform {
  adapters: PlatformAdapters;
  components: PlatformComponents;
}
