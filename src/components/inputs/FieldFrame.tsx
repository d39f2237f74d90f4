import React from 'react';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../themes';
import ThemedIcon from '../icons/ThemedIcon';
import ThemedText from '../texts/ThemedText';

interface FieldFrameProps {
  label?: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
  ref?: React.Ref<View>;
  children: React.ReactNode;
}

/** The label above a control and its hint or error below. */
function FieldFrame({
  label,
  hint,
  error,
  ref,
  children,
}: FieldFrameProps): React.JSX.Element {
  return (
    <View ref={ref} collapsable={false} style={styles.frame}>
      {label ? <ThemedText variant="label">{label}</ThemedText> : null}
      {children}
      {error ? (
        <View accessible role="alert" aria-live="polite" style={styles.error}>
          <ThemedIcon icon={CircleAlert} color="danger" size={15} />
          <ThemedText variant="caption" color="danger" style={styles.errorText}>
            {error}
          </ThemedText>
        </View>
      ) : null}
      {hint && !error ? (
        <ThemedText variant="caption" color="textMuted">
          {hint}
        </ThemedText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6, marginBottom: spacing.xs },
  error: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  errorText: { flex: 1 },
});

export default FieldFrame;
