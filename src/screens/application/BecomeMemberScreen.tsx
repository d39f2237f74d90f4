import Clock from 'lucide-react-native/icons/clock';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  PillButton,
  ScreenLayout,
  StateView,
  TopBar,
} from '../../components';
import { useStackNavigation } from '../../hooks';
import ApplicationSteps from './ApplicationSteps';
import type { ApplicationOutcome } from './use-application-form';

function BecomeMemberScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [outcome, setOutcome] = useState<ApplicationOutcome>();

  if (!outcome) {
    return <ApplicationSteps onFinish={setOutcome} />;
  }
  if (outcome.kind === 'alreadyMember') {
    return (
      <ScreenLayout
        header={<TopBar />}
        footer={
          <PillButton
            label={t('auth.signIn')}
            onPress={() => navigation.popTo('SignIn', { cpf: outcome.cpf })}
          />
        }
      >
        <StateView
          illustration="card"
          title={t('errors.already_member')}
          message={t('application.alreadyMemberMessage')}
        />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      header={<TopBar />}
      footer={
        <PillButton
          label={t('application.done')}
          onPress={navigation.popToTop}
        />
      }
    >
      <StateView
        illustration="success"
        title={t('application.receivedTitle')}
        message={t('application.receivedMessage', { email: outcome.email })}
      />
      <Banner icon={Clock} message={t('application.nextSteps')} />
    </ScreenLayout>
  );
}

export default BecomeMemberScreen;
