import React from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  AddressFields,
  ArticleSkeleton,
  ContactFields,
  OfflineBanner,
  PillButton,
  QueryView,
  ScreenLayout,
  StepHeading,
  SubmitButton,
  ThemedText,
  TopBar,
  useDiscardGuard,
} from '../../components';
import { useGetAgreementQuery } from '../../services/api';
import {
  APPLICATION_STEPS,
  type ApplicationStep,
} from '../../services/application/application-values';
import AgreementStep from './AgreementStep';
import IdentityStep from './IdentityStep';
import {
  useApplicationForm,
  type ApplicationOutcome,
} from './use-application-form';
import WorkStep from './WorkStep';

interface ApplicationStepsProps {
  onFinish: (outcome: ApplicationOutcome) => void;
}

function ApplicationSteps({
  onFinish,
}: ApplicationStepsProps): React.JSX.Element {
  const { t } = useTranslation();
  const agreementQuery = useGetAgreementQuery();
  const agreementVersion = agreementQuery.currentData?.version;
  const { form, stepIndex, submitStep } = useApplicationForm(
    agreementVersion,
    onFinish,
  );
  const { isDirty } = form.formState;
  const { discardDialog } = useDiscardGuard(isDirty && stepIndex === 0);
  const step = APPLICATION_STEPS[stepIndex] ?? 'agreement';

  const stepFields: Record<ApplicationStep, React.JSX.Element> = {
    identity: <IdentityStep />,
    contact: (
      <ContactFields emailHint={t('application.emailHint')} isEmailRequired />
    ),
    address: <AddressFields />,
    work: <WorkStep />,
    agreement: (
      <QueryView query={agreementQuery} skeleton={<ArticleSkeleton />}>
        {agreement => <AgreementStep agreement={agreement} />}
      </QueryView>
    ),
  };

  return (
    <ScreenLayout
      // Each step starts scrolled to the top.
      key={step}
      header={<TopBar title={t('application.title')} />}
      footer={
        step === 'agreement' ? (
          <SubmitButton
            form={form}
            label={t('application.submit')}
            disabled={!agreementVersion}
            onPress={submitStep}
          />
        ) : (
          <PillButton label={t('common.continue')} onPress={submitStep} />
        )
      }
    >
      <StepHeading
        steps={APPLICATION_STEPS}
        step={step}
        title={t(`application.steps.${step}.title`)}
      />
      <ThemedText color="textMuted">
        {t(`application.steps.${step}.message`)}
      </ThemedText>
      <OfflineBanner message={t('application.offline')} />
      <FormProvider {...form}>{stepFields[step]}</FormProvider>
      {discardDialog}
    </ScreenLayout>
  );
}

export default ApplicationSteps;
