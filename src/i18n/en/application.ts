import type { application as portugueseApplication } from '../pt-BR/application';

export const application: typeof portugueseApplication = {
  title: 'Become a Member',
  menuSubtitle: 'Apply from your phone',
  invitation: 'Not a member yet?',
  offline: 'You can keep filling this in. Connect to send it.',
  steps: {
    identity: {
      title: "Let's start with you",
      message: 'It takes about 3 minutes. Fill it in as on your ID.',
    },
    contact: {
      title: 'How do we reach you?',
      message: 'Use a phone number and an e-mail that are yours alone.',
    },
    address: {
      title: 'Where do you live?',
      message: 'The address goes on your member record.',
    },
    work: {
      title: 'Where do you work?',
      message: 'Your employer and job title appear on your card.',
    },
    agreement: {
      title: 'Review and accept',
      message: 'If anything is wrong, go back and correct it.',
    },
  },
  emailHint: 'The answer and your access code arrive here.',
  employer: 'Employer',
  jobTitle: 'Job title',
  admissionDate: 'Admission date',
  admissionHint: 'It is on your payslip or work card.',
  agreement: 'Membership agreement',
  accept: 'I have read and accept the agreement',
  acceptRequired: 'Accept the agreement to send the application',
  submit: 'Send application',
  receivedTitle: 'Request received, status Pending',
  receivedMessage: 'The union will review it and answer at {{email}}.',
  nextSteps:
    'Once approved, you get a code to create your password and open your card. Check your spam folder too.',
  done: 'Done',
  alreadyMemberMessage:
    'If you have no password yet, tap Sign in and then First access.',
};
