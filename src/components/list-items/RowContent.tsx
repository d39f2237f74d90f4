import React from 'react';
import { StyleSheet, View } from 'react-native';
import { useScaledWidth } from '../../hooks/use-font-scale';
import { spacing, type ColorName } from '../../themes';
import ThemedText from '../texts/ThemedText';

interface RowContentProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  /** Drawn at the end, or below the texts when the row is too narrow for both. */
  accessory?: React.ReactNode;
  /** The width that the texts keep beside `accessory`, at a font scale of 1. */
  minimumTextWidth?: number;
}

function RowContent({
  title,
  subtitle,
  titleColor,
  accessory,
  minimumTextWidth = 108,
}: RowContentProps): React.JSX.Element {
  const flexBasis = useScaledWidth(minimumTextWidth);

  return (
    <View style={styles.content}>
      <View style={[styles.texts, { flexBasis }]}>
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
