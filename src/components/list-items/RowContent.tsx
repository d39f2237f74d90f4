import React from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing, type ColorName } from '../../themes';
import ThemedText from '../texts/ThemedText';

const MINIMUM_TEXT_WIDTH = 108;

interface RowContentProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  /** Drawn at the end, or below the texts when the row is too narrow for both. */
  accessory?: React.ReactNode;
}

function RowContent({
  title,
  subtitle,
  titleColor,
  accessory,
}: RowContentProps): React.JSX.Element {
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.content}>
      <View
        style={[styles.texts, { flexBasis: MINIMUM_TEXT_WIDTH * fontScale }]}
      >
        <ThemedText variant="bodyStrong" color={titleColor}>
          {title}
        </ThemedText>
        {subtitle ? (
          <ThemedText variant="caption" color="textMuted">
            {subtitle}
          </ThemedText>
        ) : null}
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
});

export default RowContent;
