import ExternalLink from 'lucide-react-native/icons/external-link';
import FileCheck from 'lucide-react-native/icons/file-check';
import Megaphone from 'lucide-react-native/icons/megaphone';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MenuRow, OfflineBanner, SectionHeading } from '../../components';
import { useExternalLinks, useIsOffline, useUnion } from '../../hooks';

/** The union's official service pages. A service without an address is omitted. */
function OnlineServices(): React.JSX.Element | null {
  const { t } = useTranslation();
  const { openInAppBrowser } = useExternalLinks();
  const isOffline = useIsOffline();
  const union = useUnion();
  const services = [
    {
      name: 'termination',
      icon: FileCheck,
      url: union?.terminationApprovalUrl,
    },
    { name: 'complaint', icon: Megaphone, url: union?.complaintUrl },
  ] as const;

  if (!services.some(({ url }) => url)) {
    return null;
  }
  return (
    <>
      <SectionHeading title={t('menus.onlineServices')} />
      <OfflineBanner message={t('menus.onlineServicesOffline')} />
      <View>
        {services.map(({ name, icon, url }) =>
          url ? (
            <MenuRow
              key={name}
              icon={icon}
              trailingIcon={ExternalLink}
              title={t(`menus.${name}.title`)}
              subtitle={t(`menus.${name}.subtitle`)}
              disabled={isOffline}
              onPress={() => openInAppBrowser(url)}
            />
          ) : null,
        )}
      </View>
    </>
  );
}

export default OnlineServices;
