import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ThemedIcon, ThemedText, type IconComponent } from '../../components';
import { useCurrentTime } from '../../hooks';
import { spacing } from '../../themes';
import { toUnionTime } from '../../utils';

interface FootnoteProps {
  icon: IconComponent;
  text: string;
}

function Footnote({ icon, text }: FootnoteProps): React.JSX.Element {
  return (
    <View style={styles.footnote}>
      <ThemedIcon icon={icon} color="textMuted" size={16} />
      <ThemedText variant="caption" color="textMuted" style={styles.text}>
        {text}
      </ThemedText>
    </View>
  );
}

interface CardFootnotesProps {
  utcOffsetMinutes: number;
  /** When the shown copy was saved; undefined while the server confirms the card. */
  savedAt?: number;
}

/** The running clock, which tells the live card from a screenshot, and the offline date. */
function CardFootnotes({
  utcOffsetMinutes,
  savedAt,
}: CardFootnotesProps): React.JSX.Element {
  const { t } = useTranslation();
  const currentTime = toUnionTime(useCurrentTime(1000), utcOffsetMinutes);

  return (
    <View style={styles.footnotes}>
      <Footnote
        icon={Clock}
        text={currentTime.format('DD/MM/YYYY · HH:mm:ss')}
      />
      {savedAt !== undefined && (
        <Footnote
          icon={CloudOff}
          text={t('card.savedOffline', {
            date: toUnionTime(savedAt, utcOffsetMinutes).format('DD/MM/YYYY'),
          })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footnotes: { alignItems: 'center', gap: spacing.xs },
  footnote: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});

export default CardFootnotes;
