import React from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../themes';
import TextLink from '../buttons/TextLink';
import ThemedText from '../texts/ThemedText';

interface SectionHeadingProps {
  title: string;
  action?: { label: string; onPress: () => void };
}

function SectionHeading({
  title,
  action,
}: SectionHeadingProps): React.JSX.Element {
  return (
    <View style={styles.row}>
      <ThemedText role="heading" variant="section" style={styles.title}>
        {title}
      </ThemedText>
      {action && <TextLink {...action} style={styles.link} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.xs,
  },
  title: { flex: 1 },
  // The negative margin keeps the link's touch target from heightening the row.
  link: { marginVertical: -10 },
});

export default SectionHeading;
