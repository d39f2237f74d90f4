import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, DetailRows, ThemedText } from '../../components';
import type { AppointmentDetailRead } from '../../services/api';
import { spacing } from '../../themes';
import { formatTime } from '../../utils';
import { useDayLabel } from './use-day-label';

type AppointmentSummaryProps = Pick<
  AppointmentDetailRead,
  | 'startsAt'
  | 'procedureName'
  | 'professionalName'
  | 'professionalPhotoUrl'
  | 'patientName'
>;

function AppointmentSummary({
  startsAt,
  procedureName,
  professionalName,
  professionalPhotoUrl,
  patientName,
}: AppointmentSummaryProps): React.JSX.Element {
  const { t } = useTranslation();
  const getDayLabel = useDayLabel();

  return (
    <>
      <View style={styles.heading}>
        <Avatar
          ringed
          size={88}
          name={professionalName}
          uri={professionalPhotoUrl}
        />
        <ThemedText variant="heading" centered style={styles.title}>
          {procedureName}
        </ThemedText>
        <ThemedText color="textMuted" centered>
          {professionalName}
        </ThemedText>
      </View>
      <DetailRows
        rows={[
          { label: t('appointments.day'), value: getDayLabel(startsAt) },
          { label: t('appointments.time'), value: formatTime(startsAt) },
          { label: t('appointments.patient'), value: patientName },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  title: { marginTop: spacing.sm },
});

export default AppointmentSummary;
