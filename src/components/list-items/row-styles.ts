import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../themes';

export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: sizes.menuRow,
    paddingVertical: spacing.sm,
  },
});
