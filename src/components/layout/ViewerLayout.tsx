import React from 'react';
import { StatusBar } from 'react-native';

import { ThemeProvider } from '../../themes';
import TopBar from '../headers/TopBar';
import ScreenLayout from './ScreenLayout';

interface ViewerLayoutProps {
  title: string;
  footer?: React.ReactNode;
  children: React.ReactNode;
}

/** A full-screen frame for pictures, dark in both themes. */
function ViewerLayout({
  title,
  footer,
  children,
}: ViewerLayoutProps): React.JSX.Element {
  return (
    <ThemeProvider scheme="dark">
      <StatusBar barStyle="light-content" />
      <ScreenLayout
        scrollable={false}
        header={<TopBar title={title} />}
        footer={footer}
      >
        {children}
      </ScreenLayout>
    </ThemeProvider>
  );
}

export default ViewerLayout;
