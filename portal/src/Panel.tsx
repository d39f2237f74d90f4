import type { ReactElement } from 'react';
import { Admin, Resource } from 'react-admin';
import { dataProvider } from './api/data-provider';
import { queryClient } from './api/query-client';
import { authProvider } from './auth/auth-provider';
import { filterByRole, type StaffRole } from './auth/roles';
import { SignInPage } from './auth/SignInPage';
import { FeaturesContext } from './features/feature';
import { features } from './features/registry';
import { i18nProvider } from './i18n/i18n-provider';
import { Dashboard } from './layout/Dashboard';
import { LatestNotification } from './layout/LatestNotification';
import { NotFoundPage } from './layout/NotFoundPage';
import { PanelLayout } from './layout/PanelLayout';
import { darkTheme, lightTheme } from './theme/panel-theme';

const sections = features.flatMap(feature => feature.sections ?? []);

function renderResources(role: StaffRole | null): ReactElement[] {
  return filterByRole(sections, role).map(section => (
    <Resource key={section.name} {...section} />
  ));
}

export function Panel(): ReactElement {
  return (
    <FeaturesContext value={features}>
      <Admin
        disableTelemetry
        requireAuth
        authProvider={authProvider}
        dataProvider={dataProvider}
        i18nProvider={i18nProvider}
        queryClient={queryClient}
        theme={lightTheme}
        darkTheme={darkTheme}
        layout={PanelLayout}
        notification={LatestNotification}
        loginPage={SignInPage}
        dashboard={Dashboard}
        catchAll={NotFoundPage}
      >
        {renderResources}
      </Admin>
    </FeaturesContext>
  );
}
