import type { Destination, ExternalLinks } from '../../../src/platform';

export interface MemoryLinks extends ExternalLinks {
  openedUrls: string[];
  inAppBrowserUrls: string[];
  destinations: Destination[];
  hasOpenedSystemSettings: boolean;
}

export function createMemoryLinks(): MemoryLinks {
  const links: MemoryLinks = {
    openedUrls: [],
    inAppBrowserUrls: [],
    destinations: [],
    hasOpenedSystemSettings: false,
    async openUrl(url) {
      links.openedUrls.push(url);
    },
    async openInAppBrowser(url) {
      links.inAppBrowserUrls.push(url);
    },
    async openDirections(destination) {
      links.destinations.push(destination);
    },
    async openSystemSettings() {
      links.hasOpenedSystemSettings = true;
    },
  };
  return links;
}
