import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useTheme } from '../../themes';

interface StepProgressProps {
  /** The current step, counted from 1. */
  step: number;
  stepCount: number;
}

function StepProgress({
  step,
  stepCount,
}: StepProgressProps): React.JSX.Element {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.stepProgress', { step, stepCount })}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={step}
      style={styles.track}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index < step ? colors.accent : colors.border },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 4, borderRadius: radius.pill },
});

export default StepProgress;
