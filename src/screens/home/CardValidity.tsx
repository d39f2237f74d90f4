import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ThemedIcon, ThemedText } from '../../components';
import type { CardProblem } from '../../services/card/card-problems';
import { formatDate } from '../../utils';

interface CardValidityProps {
  problem?: CardProblem;
  cardExpiry: string;
}

function CardValidity({
  problem,
  cardExpiry,
}: CardValidityProps): React.JSX.Element {
  const { t } = useTranslation();
  const color = problem ? 'yellow' : 'onBrandMuted';

  return (
    <View style={styles.row}>
      <ThemedIcon
        icon={problem ? TriangleAlert : CircleCheck}
        color={color}
        size={15}
      />
      <ThemedText variant="caption" color={color} style={styles.text}>
        {t(`home.validity.${problem ?? 'valid'}`, {
          date: formatDate(cardExpiry),
        })}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  text: { flexShrink: 1 },
});

export default CardValidity;
