import React from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { palette } from '../../themes';
import { ScrollToViewContext } from '../layout/scroll-context';

interface ModalFrameProps {
  visible: boolean;
  label: string;
  /** Called by a press on the backdrop and by Android's back button. */
  onClose: () => void;
  style: StyleProp<ViewStyle>;
  children: React.ReactNode;
}

function ModalFrame({
  visible,
  label,
  onClose,
  style,
  children,
}: ModalFrameProps): React.JSX.Element {
  const isMotionReduced = useReducedMotion();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      visible={visible}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={() => onClose()}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.backdrop, style]}>
        {/* Not a Pressable, which would take the initial focus from the content. */}
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        <ScrollToViewContext value={null}>{children}</ScrollToViewContext>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    backgroundColor: palette.backdrop,
  },
});

export default ModalFrame;
