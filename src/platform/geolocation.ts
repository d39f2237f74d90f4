export interface Coordinates {
  lat: number;
  lng: number;
}

export type PositionResult =
  | { status: 'located'; coordinates: Coordinates }
  | { status: 'denied' }
  | { status: 'unavailable' };

export interface Geolocation {
  /** Requests the permission if needed, then an approximate position. */
  requestPosition(): Promise<PositionResult>;
}
