import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, RowContent, SurfaceCard, TextLink } from '../../components';
import type { BookableProfessionalRead } from '../../services/api';
import { spacing } from '../../themes';

interface ChosenProfessionalProps {
  professional: BookableProfessionalRead;
  subtitle?: string;
  onChange: () => void;
}

function ChosenProfessional({
  professional,
  subtitle,
  onChange,
}: ChosenProfessionalProps): React.JSX.Element {
  const { t } = useTranslation();

  return (
    <SurfaceCard style={styles.card}>
      <Avatar name={professional.name} uri={professional.photoUrl} size={40} />
      <RowContent
        title={professional.name}
        subtitle={subtitle}
        accessory={<TextLink label={t('booking.change')} onPress={onChange} />}
      />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});

export default ChosenProfessional;
