import Briefcase from 'lucide-react-native/icons/briefcase';
import Store from 'lucide-react-native/icons/store';
import React from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PastDateField, TextField } from '../../components';
import { useFieldRules } from '../../hooks';
import type { ApplicationValues } from '../../services/application/application-values';

function WorkStep(): React.JSX.Element {
  const { t } = useTranslation();
  const rules = useFieldRules();
  const form = useFormContext<ApplicationValues>();

  return (
    <>
      <TextField
        form={form}
        name="employer"
        label={t('application.employer')}
        icon={Store}
        autoCapitalize="words"
        rules={rules.text}
        nextField="jobTitle"
      />
      <TextField
        form={form}
        name="jobTitle"
        label={t('application.jobTitle')}
        icon={Briefcase}
        rules={rules.text}
        nextField="admissionDate"
      />
      <PastDateField
        form={form}
        name="admissionDate"
        label={t('application.admissionDate')}
        hint={t('application.admissionHint')}
      />
    </>
  );
}

export default WorkStep;
