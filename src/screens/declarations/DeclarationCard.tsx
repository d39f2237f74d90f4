import Download from 'lucide-react-native/icons/download';
import React from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton, StripedCard, WrappingRow } from '../../components';
import { useStackNavigation } from '../../hooks';
import type { Declaration } from '../../services/api';
import { formatDate } from '../../utils';
import { DECLARATION_TONES } from './declaration-tones';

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
        primary: formatDate(createdAt, 'D'),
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
        <WrappingRow minimumCellWidth={110}>
          <PillButton
            compact
            variant="outline"
            label={t('declarations.details')}
            onPress={openDetail}
          />
          <PillButton
            compact
            icon={Download}
            label={t('declarations.download')}
            onPress={() =>
              navigation.navigate('DeclarationPdf', { declarationId: id })
            }
          />
        </WrappingRow>
      )}
    </StripedCard>
  );
}

export default DeclarationCard;
