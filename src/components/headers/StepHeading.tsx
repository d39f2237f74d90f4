import React from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../themes';
import StepProgress from '../feedback/StepProgress';
import ThemedText from '../texts/ThemedText';

interface StepHeadingProps<Step> {
  steps: readonly Step[];
  step: Step;
  title: string;
}

function StepHeading<Step>({
  steps,
  step,
  title,
}: StepHeadingProps<Step>): React.JSX.Element {
  return (
    <>
      <StepProgress step={steps.indexOf(step) + 1} stepCount={steps.length} />
      <ThemedText variant="title" role="heading" style={styles.title}>
        {title}
      </ThemedText>
    </>
  );
}

const styles = StyleSheet.create({
  title: { marginVertical: spacing.xs },
});

export default StepHeading;
