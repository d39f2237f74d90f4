import Barcode from 'lucide-react-native/icons/barcode';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileX from 'lucide-react-native/icons/file-x';
import Megaphone from 'lucide-react-native/icons/megaphone';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  IconDisc,
  StatusBadge,
  SurfaceCard,
  ThemedIcon,
  ThemedText,
  type IconComponent,
} from '../../components';
import { useUnionDay } from '../../hooks';
import type { InboxItem, NotificationKind } from '../../services/api';
import { spacing, type Tone } from '../../themes';
import { countDaysBetween, formatDate, formatTime } from '../../utils';
import { openNotificationTarget } from './open-notification-target';

const APPEARANCES: Record<
  NotificationKind,
  { icon: IconComponent; tone: Tone }
> = {
  appointment_cancelled: { icon: CalendarX, tone: 'danger' },
  declaration_ready: { icon: FileCheck, tone: 'success' },
  declaration_rejected: { icon: FileX, tone: 'danger' },
  fee_slip_issued: { icon: Barcode, tone: 'warning' },
  fee_paid: { icon: CircleCheck, tone: 'success' },
  notice: { icon: Megaphone, tone: 'info' },
};

const RECENT_DAY_NAMES = ['today', 'yesterday'] as const;

interface InboxRowProps {
  item: InboxItem;
  isNew: boolean;
}

function InboxRow({ item, isNew }: InboxRowProps): React.JSX.Element {
  const { t } = useTranslation();
  const { kind, targetId, createdAt } = item;
  const dayName = RECENT_DAY_NAMES[countDaysBetween(createdAt, useUnionDay())];

  return (
    <SurfaceCard
      outlined
      style={styles.card}
      onPress={
        targetId ? () => openNotificationTarget(kind, targetId) : undefined
      }
    >
      <IconDisc {...APPEARANCES[kind]} />
      <View style={styles.texts}>
        <View style={styles.meta}>
          <ThemedText variant="caption" color="textMuted">
            {dayName
              ? t(`notifications.${dayName}`, { time: formatTime(createdAt) })
              : formatDate(createdAt)}
          </ThemedText>
          {isNew && (
            <StatusBadge label={t('notifications.new')} tone="success" />
          )}
        </View>
        <ThemedText variant="bodyStrong">
          {kind === 'notice'
            ? item.title
            : t(`notifications.kinds.${kind}.title`)}
        </ThemedText>
        <ThemedText color="textMuted">
          {kind === 'notice'
            ? item.body
            : t(`notifications.kinds.${kind}.body`)}
        </ThemedText>
      </View>
      {targetId ? (
        <View style={styles.chevron}>
          <ThemedIcon icon={ChevronRight} color="textMuted" size={20} />
        </View>
      ) : null}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  meta: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  chevron: { alignSelf: 'center' },
});

export default InboxRow;
