import ChevronRight from 'lucide-react-native/icons/chevron-right';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Avatar,
  RowContent,
  StatusBadge,
  SurfaceCard,
  ThemedIcon,
} from '../../components';
import { useStackNavigation, useUnionDay } from '../../hooks';
import type { DependentDetail } from '../../services/api';
import {
  getAge,
  isCpfRequired,
} from '../../services/dependents/dependent-rules';
import { spacing } from '../../themes';

function DependentCard({
  dependent,
}: {
  dependent: DependentDetail;
}): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const today = useUnionDay();
  const { name, birthDate, kinship, cpf, photoUrl } = dependent;
  const age = getAge(birthDate, today);
  const ageText =
    age === 0 ? t('dependents.infant') : t('dependents.age', { count: age });

  return (
    <SurfaceCard
      outlined
      style={styles.card}
      onPress={() => navigation.navigate('DependentForm', { dependent })}
    >
      <Avatar name={name} uri={photoUrl} size={56} />
      <RowContent
        title={name}
        subtitle={`${t(`dependents.kinships.${kinship}`)} · ${ageText}`}
        accessory={
          !cpf &&
          isCpfRequired(birthDate, today) && (
            <StatusBadge tone="warning" label={t('dependents.cpfMissing')} />
          )
        }
      />
      <ThemedIcon icon={ChevronRight} color="textMuted" size={20} />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});

export default DependentCard;
