import { useTranslation } from 'react-i18next';

import { showToast } from '../components/feedback/ToastHost';
import { usePlatform, type ExternalLinks } from '../platform';

/** `platform.links`, with a toast instead of a rejection when no app can open the link. */
export function useExternalLinks(): ExternalLinks {
  const { t } = useTranslation();
  const { links } = usePlatform();
  const showFailure = (): void => showToast(t('states.linkFailed'), 'danger');

  return {
    openUrl: url => links.openUrl(url).catch(showFailure),
    openInAppBrowser: url => links.openInAppBrowser(url).catch(showFailure),
    openDirections: destination =>
      links.openDirections(destination).catch(showFailure),
    openSystemSettings: () => links.openSystemSettings().catch(showFailure),
  };
}
