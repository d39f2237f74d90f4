import type { Coordinates } from './geolocation';

/** A street address, or coordinates where the exact position is known. */
export type Destination = Coordinates | string;

/** Each method rejects when no installed app can handle the request. */
export interface ExternalLinks {
  /** Opens an https:, tel: or mailto: URL in the app that handles it. */
  openUrl(url: string): Promise<void>;
  openInAppBrowser(url: string): Promise<void>;
  openDirections(destination: Destination): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export function formatDestination(destination: Destination): string {
  return typeof destination === 'string'
    ? destination
    : `${destination.lat},${destination.lng}`;
}
