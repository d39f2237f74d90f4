import React from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../themes';
import ThemedText from '../texts/ThemedText';

interface TabTitleProps {
  title: string;
  actions?: React.ReactNode;
}

function TabTitle({ title, actions }: TabTitleProps): React.JSX.Element {
  return (
    <View style={styles.bar}>
      <ThemedText role="heading" variant="title" style={styles.title}>
        {title}
      </ThemedText>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.header + spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  title: { flex: 1 },
});

export default TabTitle;
