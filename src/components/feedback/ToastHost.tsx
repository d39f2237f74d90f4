import React from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { radius, sizes, spacing, useTheme, type Tone } from '../../themes';
import ThemedIcon from '../icons/ThemedIcon';
import ThemedText from '../texts/ThemedText';
import { toneIcons } from './tone-icons';

/** Clears the tab bar and a docked footer button. */
const BOTTOM_OFFSET = sizes.button + 2 * spacing.lg;

export function showToast(message: string, tone: Tone = 'success'): void {
  // The library moves a toast above the keyboard only on iOS.
  Keyboard.dismiss();
  Toast.show({ type: 'message', text1: message, props: { tone } });
  AccessibilityInfo.announceForAccessibility(message);
}

interface ToastMessageProps {
  message?: string;
  tone: Tone;
}

function ToastMessage({ message, tone }: ToastMessageProps): React.JSX.Element {
  const { colors } = useTheme();

  return (
    <View style={[styles.toast, { backgroundColor: colors.text }]}>
      <ThemedIcon icon={toneIcons[tone]} color="background" size={20} />
      <ThemedText variant="label" color="background" style={styles.message}>
        {message}
      </ThemedText>
    </View>
  );
}

const toastConfig: ToastConfig = {
  message: ({ text1, props }) => (
    <ToastMessage message={text1} tone={props.tone} />
  ),
};

/** The host that mounted last shows the toasts. */
function ToastHost(): React.JSX.Element {
  const insets = useSafeAreaInsets();

  return (
    <Toast
      config={toastConfig}
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: 10,
    marginHorizontal: spacing.gutter,
    paddingHorizontal: spacing.lg,
    paddingVertical: 15,
    borderRadius: radius.input,
  },
  message: { flex: 1 },
});

export default ToastHost;
