import React, { useRef } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { spacing } from '../../themes';
import { ScrollToViewContext } from './scroll-context';
import ThemedRefreshControl from './ThemedRefreshControl';

export interface ScrollBodyProps {
  children: React.ReactNode;
  /** Enables pull to refresh. */
  onRefresh?: () => void;
  refreshing?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
}

function ScrollBody({
  children,
  onRefresh,
  refreshing = false,
  contentStyle,
}: ScrollBodyProps): React.JSX.Element {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const isMotionReduced = useReducedMotion();

  function scrollToView(target: View): void {
    if (contentRef.current) {
      target.measureLayout(contentRef.current, (_left, top) =>
        scrollRef.current?.scrollTo({
          y: Math.max(0, top - spacing.xl),
          animated: !isMotionReduced,
        }),
      );
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      // A number pad on iOS has no key that closes it. Android ignores this mode.
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
      refreshControl={
        onRefresh && (
          <ThemedRefreshControl refreshing={refreshing} onRefresh={onRefresh} />
        )
      }
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, contentStyle]}
      >
        <ScrollToViewContext value={scrollToView}>
          {children}
        </ScrollToViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xl,
  },
});

export default ScrollBody;
