import React from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  CheckboxField,
  DetailRows,
  SectionHeading,
  SurfaceCard,
  ThemedText,
} from '../../components';
import { useStackNavigation } from '../../hooks';
import type { AgreementDetail } from '../../services/api';
import type { ApplicationValues } from '../../services/application/application-values';
import { formatAddress, formatDate } from '../../utils';

function AgreementStep({
  agreement,
}: {
  agreement: AgreementDetail;
}): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const form = useFormContext<ApplicationValues>();
  const values = form.getValues();

  return (
    <>
      <DetailRows
        rows={[
          { label: t('person.name'), value: values.name },
          { label: 'CPF', value: values.cpf },
          { label: t('person.birthDate'), value: formatDate(values.birthDate) },
          { label: t('person.phone'), value: values.phone },
          { label: t('person.email'), value: values.email },
          { label: t('address.title'), value: formatAddress(values.address) },
          { label: t('application.employer'), value: values.employer },
          { label: t('application.jobTitle'), value: values.jobTitle },
          {
            label: t('application.admissionDate'),
            value: formatDate(values.admissionDate),
          },
        ]}
      />
      <SectionHeading
        title={t('application.agreement')}
        action={{
          label: t('settings.privacy'),
          onPress: () => navigation.navigate('UnionPage', { slug: 'privacy' }),
        }}
      />
      <SurfaceCard>
        <ThemedText selectable>{agreement.text}</ThemedText>
      </SurfaceCard>
      <CheckboxField
        form={form}
        name="isAgreementAccepted"
        label={t('application.accept')}
        rules={{ required: t('application.acceptRequired') }}
      />
    </>
  );
}

export default AgreementStep;
