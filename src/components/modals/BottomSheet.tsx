import React from 'react';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, spacing, useTheme } from '../../themes';
import IconButton from '../buttons/IconButton';
import ToastHost from '../feedback/ToastHost';
import ThemedText from '../texts/ThemedText';
import ModalFrame from './ModalFrame';

export interface BottomSheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
}

function BottomSheet({
  visible,
  title,
  onClose,
  children,
}: React.PropsWithChildren<BottomSheetProps>): React.JSX.Element {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <ModalFrame
      visible={visible}
      label={title}
      onClose={onClose}
      style={styles.frame}
    >
      <View
        style={[
          styles.sheet,
          { backgroundColor: colors.card, paddingBottom: insets.bottom },
        ]}
      >
        <View style={styles.header}>
          <ThemedText role="heading" variant="heading" style={styles.title}>
            {title}
          </ThemedText>
          <IconButton
            icon={X}
            label={t('common.close')}
            fill="input"
            onPress={onClose}
          />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      </View>
      {/* A modal covers the root's toasts. */}
      <ToastHost />
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'flex-end' },
  sheet: {
    width: '100%',
    maxWidth: 520,
    maxHeight: '85%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.gutter,
  },
  title: { flex: 1 },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
  },
});

export default BottomSheet;
