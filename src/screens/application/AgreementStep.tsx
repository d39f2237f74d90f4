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

function AgreementStep({
  agreement,
}: {
  agreement: AgreementDetail;
}): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const form = useFormContext<ApplicationValues>();
  const { name, cpf, phone, email, employer } = form.getValues();

  return (
    <>
      <DetailRows
        rows={[
          { label: t('person.name'), value: name },
          { label: 'CPF', value: cpf },
          { label: t('person.phone'), value: phone },
          { label: t('person.email'), value: email },
          { label: t('application.employer'), value: employer },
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
