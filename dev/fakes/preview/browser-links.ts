import { formatDestination, type ExternalLinks } from '../../../src/platform';

async function openTab(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener');
}

export const browserLinks: ExternalLinks = {
  openUrl: openTab,
  openInAppBrowser: openTab,
  openDirections(destination) {
    const query = encodeURIComponent(formatDestination(destination));
    return openTab(`https://www.openstreetmap.org/directions?to=${query}`);
  },
  async openSystemSettings() {
    console.info('A phone would open the system settings of the app.');
  },
};
