import React from 'react';
import { StyleSheet } from 'react-native';

import { OfflineBanner, ScreenLayout } from '../../components';
import { useIsSignedIn, usePullToRefresh } from '../../hooks';
import { spacing } from '../../themes';
import NextAppointmentCard from '../appointments/NextAppointmentCard';
import LatestNews from '../news/LatestNews';
import CardSummary from './CardSummary';
import GreetingBar from './GreetingBar';
import ShortcutRow from './ShortcutRow';
import SignInInvitation from './SignInInvitation';

/** Each section loads its own data. */
function HomeFeedScreen(): React.JSX.Element {
  const isSignedIn = useIsSignedIn();
  const pullToRefresh = usePullToRefresh();

  return (
    <ScreenLayout
      insideTabs
      header={<GreetingBar />}
      contentStyle={styles.content}
      {...pullToRefresh}
    >
      <OfflineBanner />
      {isSignedIn ? <CardSummary /> : <SignInInvitation />}
      <ShortcutRow />
      <NextAppointmentCard />
      <LatestNews />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
});

export default HomeFeedScreen;
