import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, DetailRows, StatusBadge, ThemedText } from '../../components';
import type { Declaration } from '../../services/api';
import { listTimelineSteps } from '../../services/declarations/declaration-status';
import { spacing } from '../../themes';
import { DECLARATION_TONES } from './declaration-tones';
import StatusTimeline from './StatusTimeline';

interface DeclarationSummaryProps {
  declaration: Declaration;
}

function DeclarationSummary({
  declaration,
}: DeclarationSummaryProps): React.JSX.Element {
  const { t } = useTranslation();
  const { type, status, rejectionReason, dependentName, notes } = declaration;

  return (
    <>
      <View aria-live="polite" style={styles.heading}>
        <StatusBadge
          label={t(`declarations.status.${status}`)}
          tone={DECLARATION_TONES[status]}
          style={styles.badge}
        />
        <ThemedText role="heading" variant="title" centered>
          {type}
        </ThemedText>
        <ThemedText color="textMuted" centered>
          {t(`declarations.statusHint.${status}`)}
        </ThemedText>
      </View>
      {rejectionReason ? (
        <Banner
          tone="danger"
          title={t('declarations.rejectionReason')}
          message={rejectionReason}
        />
      ) : null}
      <StatusTimeline steps={listTimelineSteps(declaration)} />
      <DetailRows
        rows={[
          {
            label: t('declarations.beneficiary'),
            value: dependentName ?? t('declarations.self'),
          },
          { label: t('declarations.notes'), value: notes },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, paddingVertical: spacing.sm },
  badge: { alignSelf: 'center' },
});

export default DeclarationSummary;
