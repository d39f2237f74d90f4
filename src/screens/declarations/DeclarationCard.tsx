import Download from 'lucide-react-native/icons/download';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PillButton, StripedCard } from '../../components';
import { useStackNavigation } from '../../hooks';
import type { Declaration } from '../../services/api';
import { DECLARATION_TONES } from '../../services/declarations/declaration-status';
import { spacing } from '../../themes';
import { formatDate } from '../../utils';

interface DeclarationCardProps {
  declaration: Declaration;
}

function DeclarationCard({
  declaration,
}: DeclarationCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { id, type, status, createdAt, dependentName } = declaration;
  const isReady = status === 'ready';
  const openDetail = (): void =>
    navigation.navigate('DeclarationDetail', { declarationId: id });

  return (
    <StripedCard
      tone={DECLARATION_TONES[status]}
      date={{
        primary: formatDate(createdAt, 'DD'),
        secondary: formatDate(createdAt, 'MMM').toUpperCase(),
      }}
      title={type}
      subtitle={
        dependentName
          ? t('declarations.forDependent', { name: dependentName })
          : t('declarations.forSelf')
      }
      status={t(`declarations.status.${status}`)}
      onPress={isReady ? undefined : openDetail}
    >
      {isReady && (
        <View style={styles.actions}>
          <PillButton
            compact
            variant="outline"
            label={t('declarations.details')}
            onPress={openDetail}
            style={styles.action}
          />
          <PillButton
            compact
            icon={Download}
            label={t('declarations.download')}
            onPress={() =>
              navigation.navigate('DeclarationPdf', { declarationId: id })
            }
            style={styles.action}
          />
        </View>
      )}
    </StripedCard>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, flexBasis: 120 },
});

export default DeclarationCard;
