import React from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { radius, spacing, useTheme, type Tone } from '../../themes';
import PillButton from '../buttons/PillButton';
import { toneIcons } from '../feedback/tone-icons';
import IconDisc from '../icons/IconDisc';
import type { IconComponent } from '../icons/ThemedIcon';
import ThemedText from '../texts/ThemedText';
import ModalFrame from './ModalFrame';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message: string;
  /** Omit both for a notice, which can only be closed. */
  confirmLabel?: string;
  onConfirm?: () => void;
  onCancel: () => void;
  cancelLabel?: string;
  tone?: Tone;
  icon?: IconComponent;
  pending?: boolean;
  /** Drawn between the message and the buttons, such as an error Banner. */
  children?: React.ReactNode;
}

function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
  cancelLabel,
  tone = 'success',
  icon = toneIcons[tone],
  pending = false,
  children,
}: ConfirmDialogProps): React.JSX.Element {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function dismissDialog(): void {
    if (!pending) {
      onCancel();
    }
  }

  return (
    <ModalFrame
      visible={visible}
      label={title}
      onClose={dismissDialog}
      style={styles.frame}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={[styles.dialog, { backgroundColor: colors.card }]}
        contentContainerStyle={styles.content}
      >
        <View style={styles.summary}>
          <IconDisc icon={icon} tone={tone} size={60} />
          <ThemedText role="heading" variant="heading" centered>
            {title}
          </ThemedText>
          <ThemedText color="textMuted" centered>
            {message}
          </ThemedText>
        </View>
        {children}
        {confirmLabel && onConfirm && (
          <PillButton
            label={confirmLabel}
            variant={tone === 'danger' ? 'danger' : 'primary'}
            pending={pending}
            onPress={onConfirm}
          />
        )}
        <PillButton
          label={cancelLabel ?? t('common.cancel')}
          variant="outline"
          disabled={pending}
          onPress={onCancel}
        />
      </ScrollView>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center', paddingHorizontal: spacing.xl },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 360,
    maxHeight: '85%',
    borderRadius: radius.sheet,
  },
  content: { gap: 10, padding: spacing.xl },
  summary: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.sm },
});

export default ConfirmDialog;
