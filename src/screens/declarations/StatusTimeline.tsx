import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Send from 'lucide-react-native/icons/send';
import X from 'lucide-react-native/icons/x';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconDisc, SurfaceCard, ThemedText } from '../../components';
import type { TimelineStep } from '../../services/declarations/declaration-status';
import { spacing, useTheme } from '../../themes';
import { formatDate, formatTime } from '../../utils';
import { DECLARATION_TONES } from './declaration-tones';

const STEP_ICONS = {
  submitted: Send,
  in_progress: Hourglass,
  ready: Check,
  rejected: X,
};

interface StatusTimelineProps {
  steps: TimelineStep[];
}

function StatusTimeline({ steps }: StatusTimelineProps): React.JSX.Element {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function renderStep(
    { status, reachedAt }: TimelineStep,
    index: number,
  ): React.JSX.Element {
    const nextStep = steps[index + 1];
    const lineColor = nextStep?.reachedAt ? colors.accent : colors.border;
    return (
      <View key={status} accessible style={styles.step}>
        <View style={styles.track}>
          <View style={!reachedAt && styles.unreached}>
            <IconDisc
              icon={STEP_ICONS[status]}
              tone={reachedAt ? DECLARATION_TONES[status] : 'neutral'}
            />
          </View>
          {nextStep && (
            <View style={[styles.line, { backgroundColor: lineColor }]} />
          )}
        </View>
        <View style={styles.texts}>
          <ThemedText
            variant="bodyStrong"
            color={reachedAt ? 'text' : 'textMuted'}
          >
            {t(`declarations.steps.${status}`)}
          </ThemedText>
          <ThemedText variant="caption" color="textMuted">
            {reachedAt
              ? t('declarations.reachedAt', {
                  date: formatDate(reachedAt),
                  time: formatTime(reachedAt),
                })
              : t('declarations.notReached')}
          </ThemedText>
        </View>
      </View>
    );
  }

  return (
    <SurfaceCard outlined style={styles.card}>
      {steps.map(renderStep)}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  step: { flexDirection: 'row', gap: spacing.md },
  track: { alignItems: 'center' },
  unreached: { opacity: 0.45 },
  line: { flexGrow: 1, width: 2, minHeight: 16, marginVertical: spacing.xs },
  texts: { flex: 1 },
});

export default StatusTimeline;
