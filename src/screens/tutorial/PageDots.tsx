import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette, radius, spacing, useTheme } from '../../themes';

interface PageDotsProps {
  pageIndex: number;
  pageCount: number;
}

function PageDots({ pageIndex, pageCount }: PageDotsProps): React.JSX.Element {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const progress = { step: pageIndex + 1, stepCount: pageCount };

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.stepProgress', progress)}
      style={styles.row}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            { backgroundColor: colors.border },
            index === pageIndex && styles.currentDot,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
  },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
  currentDot: { width: 26, backgroundColor: palette.accent },
});

export default PageDots;
