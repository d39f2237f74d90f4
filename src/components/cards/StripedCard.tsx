import React from 'react';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { useHasLargeFont } from '../../hooks/use-font-scale';
import { spacing, tones, useTheme, type Tone } from '../../themes';
import StatusBadge from '../feedback/StatusBadge';
import ThemedIcon from '../icons/ThemedIcon';
import RowContent from '../list-items/RowContent';
import ThemedText from '../texts/ThemedText';
import SurfaceCard from './SurfaceCard';

interface StripedCardProps {
  tone: Tone;
  /** The two lines of the date column, such as "14" and "JAN". */
  date: { primary: string; secondary: string };
  title: string;
  subtitle?: string;
  /** A badge in the card's tone; it replaces the chevron. */
  status?: string;
  /** Below this width the badge moves under the texts. */
  minimumTextWidth?: number;
  onPress?: () => void;
  /** Drawn below the row. Omit `onPress` when it contains buttons. */
  children?: React.ReactNode;
}

function StripedCard({
  tone,
  date,
  title,
  subtitle,
  status,
  minimumTextWidth = 168,
  onPress,
  children,
}: StripedCardProps): React.JSX.Element {
  const { colors } = useTheme();
  const hasLargeFont = useHasLargeFont();

  return (
    <SurfaceCard outlined onPress={onPress} style={styles.card}>
      <View
        style={[styles.stripe, { backgroundColor: colors[tones[tone].stripe] }]}
      />
      {hasLargeFont && (
        <ThemedText variant="captionStrong" color="textMuted">
          {`${date.primary} ${date.secondary}`}
        </ThemedText>
      )}
      <View style={styles.row}>
        {!hasLargeFont && (
          <View style={[styles.date, { borderColor: colors.border }]}>
            <ThemedText variant="heading">{date.primary}</ThemedText>
            <ThemedText variant="badge" color="textMuted">
              {date.secondary}
            </ThemedText>
          </View>
        )}
        <RowContent
          title={title}
          subtitle={subtitle}
          minimumTextWidth={minimumTextWidth}
          accessory={status ? <StatusBadge label={status} tone={tone} /> : null}
        />
        {onPress && !status && (
          <ThemedIcon icon={ChevronRight} color="textMuted" size={20} />
        )}
      </View>
      {children}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.md,
    paddingLeft: spacing.lg,
    overflow: 'hidden',
  },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 5 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  date: {
    alignItems: 'center',
    minWidth: 50,
    paddingRight: spacing.sm,
    borderRightWidth: 1,
  },
});

export default StripedCard;
