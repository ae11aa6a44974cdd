export interface Coordinate {
  lat: number;
  lng: number;
}

export interface GeofenceRegion extends Coordinate {
  workplaceId: string;
  radiusM: number;
}

export interface GeofenceEvent {
  type: 'enter' | 'exit';
  workplaceId: string;
}

export interface LocationAccess {
  permission: 'undetermined' | 'denied' | 'whenInUse' | 'always';
  canAskAgain: boolean;
  isPrecise: boolean;
  isServiceEnabled: boolean;
}

export interface Geofencing {
  getAccess(): Promise<LocationAccess>;
  /** Requests the foreground permission, then the background permission. */
  requestAccess(): Promise<LocationAccess>;
  /** Opens the system screen nearest to the device-wide location switch. */
  openServiceSettings(): Promise<void>;
  /** One fix for positioning a workplace's pin; null without permission or a fix. */
  getCurrentCoordinate(): Promise<Coordinate | null>;
  /** Replaces the monitored regions. An empty list stops monitoring. */
  setRegions(regions: GeofenceRegion[]): Promise<void>;
}
