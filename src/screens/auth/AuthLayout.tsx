import React from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenLayout, ThemedText, TopBar } from '../../components';
import { spacing } from '../../themes';

interface AuthLayoutProps {
  artwork: React.ReactNode;
  title: string;
  message: string;
  children: React.ReactNode;
}

function AuthLayout({
  artwork,
  title,
  message,
  children,
}: AuthLayoutProps): React.JSX.Element {
  return (
    <ScreenLayout header={<TopBar />} contentStyle={styles.content}>
      <View style={styles.introduction}>
        {artwork}
        <ThemedText
          role="heading"
          variant="title"
          centered
          style={styles.title}
        >
          {title}
        </ThemedText>
        <ThemedText color="textMuted" centered style={styles.message}>
          {message}
        </ThemedText>
      </View>
      {children}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xl },
  introduction: { alignItems: 'center', paddingVertical: spacing.md },
  title: { marginTop: spacing.lg, marginBottom: spacing.xs },
  message: { maxWidth: 290 },
});

export default AuthLayout;
