import React from 'react';
import { StyleSheet, View } from 'react-native';
import { useScaledWidth } from '../../hooks/use-font-scale';
import { spacing } from '../../themes';
import TextLink from '../buttons/TextLink';
import ThemedText from '../texts/ThemedText';

const MINIMUM_TITLE_WIDTH = 130;

interface SectionHeadingProps {
  title: string;
  action?: { label: string; onPress: () => void };
}

function SectionHeading({
  title,
  action,
}: SectionHeadingProps): React.JSX.Element {
  const flexBasis = useScaledWidth(MINIMUM_TITLE_WIDTH);

  return (
    <View style={styles.row}>
      <ThemedText
        role="heading"
        variant="section"
        style={[styles.title, { flexBasis }]}
      >
        {title}
      </ThemedText>
      {action && <TextLink {...action} style={styles.link} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.xs,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  // The negative margin keeps the link's touch target from heightening the row.
  link: { marginVertical: -10 },
});

export default SectionHeading;
