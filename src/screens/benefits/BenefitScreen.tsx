import type { StaticScreenProps } from '@react-navigation/native';
import QrCode from 'lucide-react-native/icons/qr-code';
import React from 'react';
import { useTranslation } from 'react-i18next';

import {
  ArticleSkeleton,
  OfflineBanner,
  PillButton,
  QueryView,
  ScreenLayout,
  SectionHeading,
  SurfaceCard,
  ThemedText,
  TopBar,
} from '../../components';
import { usePullToRefresh, useStackNavigation } from '../../hooks';
import { isNotFound, useGetBenefitQuery } from '../../services/api';
import ContactDetails from '../locations/ContactDetails';
import BenefitOffer from './BenefitOffer';

function BenefitScreen({
  route,
}: StaticScreenProps<{ benefitId: string }>): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const query = useGetBenefitQuery({ benefitId: route.params.benefitId });
  const pullToRefresh = usePullToRefresh(query);

  return (
    <ScreenLayout
      header={<TopBar title={t('benefits.title')} />}
      footer={
        !isNotFound(query.error) && (
          <PillButton
            icon={QrCode}
            label={t('benefits.showCard')}
            onPress={() => navigation.navigate('MembershipCard')}
          />
        )
      }
      {...pullToRefresh}
    >
      <QueryView query={query} skeleton={<ArticleSkeleton />}>
        {benefit => (
          <>
            <OfflineBanner />
            <BenefitOffer benefit={benefit} />
            <ThemedText variant="prose">{benefit.description}</ThemedText>
            {benefit.conditions && (
              <>
                <SectionHeading title={t('benefits.conditions')} />
                <ThemedText color="textMuted">{benefit.conditions}</ThemedText>
              </>
            )}
            {(benefit.address ?? benefit.phone) && (
              <>
                <SectionHeading title={t('benefits.contact')} />
                <SurfaceCard outlined>
                  <ContactDetails
                    address={benefit.address}
                    phone={benefit.phone}
                  />
                </SurfaceCard>
              </>
            )}
          </>
        )}
      </QueryView>
    </ScreenLayout>
  );
}

export default BenefitScreen;
