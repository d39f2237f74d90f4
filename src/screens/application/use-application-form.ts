import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useStepIndex } from '../../hooks';
import {
  readApiError,
  setFormError,
  useCreateApplicationMutation,
} from '../../services/api';
import {
  APPLICATION_STEPS,
  EMPTY_APPLICATION,
  findStepIndex,
  toApplicationInput,
  type ApplicationValues,
} from '../../services/application/application-values';

export type ApplicationOutcome =
  { kind: 'received'; email: string } | { kind: 'alreadyMember'; cpf: string };

interface ApplicationForm {
  form: UseFormReturn<ApplicationValues>;
  stepIndex: number;
  /** Validates the fields on screen, then opens the next step or sends the application. */
  submitStep: () => Promise<void>;
}

/** `agreementVersion` is undefined until the agreement has loaded. */
export function useApplicationForm(
  agreementVersion: string | undefined,
  onFinish: (outcome: ApplicationOutcome) => void,
): ApplicationForm {
  const [stepIndex, setStepIndex] = useStepIndex();
  const [createApplication] = useCreateApplicationMutation();
  const form = useForm({ defaultValues: EMPTY_APPLICATION });
  const { isSubmitSuccessful } = form.formState;

  // A submitted form validates each keystroke, which would flag the next step's unfinished fields.
  useEffect(() => {
    if (isSubmitSuccessful) {
      form.reset(form.getValues(), {
        keepValues: true,
        keepDefaultValues: true,
      });
    }
  }, [form, isSubmitSuccessful]);

  // An acceptance applies only to the version that was on screen.
  useEffect(() => {
    form.setValue('isAgreementAccepted', false);
  }, [form, agreementVersion]);

  function handleRefusal(error: unknown): void {
    const { code, fieldErrors } = readApiError(error);
    if (code === 'already_member') {
      onFinish({ kind: 'alreadyMember', cpf: form.getValues('cpf') });
      return;
    }
    const invalidStepIndex = findStepIndex(Object.keys(fieldErrors ?? {}));
    if (invalidStepIndex >= 0) {
      setStepIndex(invalidStepIndex);
    }
    setFormError(form, error);
  }

  const submitStep = form.handleSubmit(async values => {
    if (stepIndex < APPLICATION_STEPS.length - 1) {
      setStepIndex(stepIndex + 1);
    } else if (agreementVersion) {
      const applicationInput = toApplicationInput(values, agreementVersion);
      await createApplication({ applicationInput })
        .unwrap()
        .then(
          () => onFinish({ kind: 'received', email: applicationInput.email }),
          handleRefusal,
        );
    }
  });

  return { form, stepIndex, submitStep };
}
