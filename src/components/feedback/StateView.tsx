import React from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../themes';
import PillButton from '../buttons/PillButton';
import type { IconComponent } from '../icons/ThemedIcon';
import Illustration, {
  type IllustrationName,
} from '../illustrations/Illustration';
import ThemedText from '../texts/ThemedText';

interface StateViewProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: {
    label: string;
    onPress: () => void;
    icon?: IconComponent;
    pending?: boolean;
    disabled?: boolean;
  };
  children?: React.ReactNode;
}

/** An empty, error or success state, centred in the available height. */
function StateView({
  illustration,
  title,
  message,
  action,
  children,
}: StateViewProps): React.JSX.Element {
  return (
    <View style={styles.container}>
      <Illustration name={illustration} />
      <View aria-live="polite" style={styles.texts}>
        <ThemedText role="heading" variant="heading" centered>
          {title}
        </ThemedText>
        {message ? (
          <ThemedText color="textMuted" centered>
            {message}
          </ThemedText>
        ) : null}
      </View>
      {action && <PillButton {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  texts: { gap: 6, width: '100%', maxWidth: 300 },
  action: { minWidth: 200, marginTop: spacing.xs },
});

export default StateView;
