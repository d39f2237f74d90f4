import React from 'react';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useHasLargeFont } from '../../hooks/use-font-scale';
import { spacing, tones, useTheme, type Tone } from '../../themes';
import StatusBadge from '../feedback/StatusBadge';
import ThemedIcon from '../icons/ThemedIcon';
import RowContent from '../list-items/RowContent';
import ThemedText from '../texts/ThemedText';
import SurfaceCard from './SurfaceCard';

const NARROW_PHONE_WIDTH = 380;

interface StripedCardProps {
  tone: Tone;
  /** The two lines of the date column, such as "14" and "JAN". */
  date: { primary: string; secondary: string };
  title: string;
  subtitle?: string;
  /** A badge in the card's tone; it replaces the chevron. */
  status?: string;
  /** Keeps the badge beside the texts on a narrow phone too. */
  hasShortTexts?: boolean;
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
  hasShortTexts = false,
  onPress,
  children,
}: StripedCardProps): React.JSX.Element {
  const { colors } = useTheme();
  const hasLargeFont = useHasLargeFont();
  const { width } = useWindowDimensions();
  // Decided by the phone and not by the badge, so that a list's cards all look alike.
  const isBadgeBelow = !hasShortTexts && width < NARROW_PHONE_WIDTH;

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
          minimumTextWidth={isBadgeBelow ? width : undefined}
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
