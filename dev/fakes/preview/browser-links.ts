import type { ExternalLinks } from '../../../src/platform';

async function openTab(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener');
}

export const browserLinks: ExternalLinks = {
  openUrl: openTab,
  openInAppBrowser: openTab,
  openDirections(destination) {
    const query =
      typeof destination === 'string'
        ? destination
        : `${destination.lat},${destination.lng}`;
    return openTab(
      `https://www.openstreetmap.org/directions?to=${encodeURIComponent(query)}`,
    );
  },
  async openSystemSettings() {
    console.info('A phone would open the system settings of the app.');
  },
};
