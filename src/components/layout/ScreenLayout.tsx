import React from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';
import { sizes, spacing, useTheme } from '../../themes';
import ScrollBody, { type ScrollBodyProps } from './ScrollBody';

const TAB_EDGES: Edge[] = ['top', 'left', 'right'];
const STACK_EDGES: Edge[] = [...TAB_EDGES, 'bottom'];

interface ScreenLayoutProps extends ScrollBodyProps {
  header?: React.ReactNode;
  /** Docked below the content and above the keyboard. */
  footer?: React.ReactNode;
  /** False gives an unpadded body, for a child that scrolls itself such as a FlatList. */
  scrollable?: boolean;
  /** Leaves the bottom inset to the tab bar and adds room for the action disc. */
  insideTabs?: boolean;
}

function ScreenLayout({
  header,
  footer,
  scrollable = true,
  insideTabs = false,
  contentStyle,
  children,
  ...refreshProps
}: ScreenLayoutProps): React.JSX.Element {
  const { colors } = useTheme();

  return (
    <SafeAreaView
      edges={insideTabs ? TAB_EDGES : STACK_EDGES}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        {scrollable ? (
          <ScrollBody
            {...refreshProps}
            contentStyle={[insideTabs && styles.tabContent, contentStyle]}
          >
            {children}
          </ScrollBody>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  tabContent: { paddingBottom: sizes.actionDiscClearance },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
});

export default ScreenLayout;
