import type { tutorial as portugueseTutorial } from '../pt-BR/tutorial';

export const tutorial: typeof portugueseTutorial = {
  skip: 'Skip',
  next: 'Next',
  done: 'Done',
  cards: {
    card: {
      title: 'Your card, always at hand',
      message:
        'Show the QR code at our partners to get your discount. It even works offline.',
    },
    restrictedArea: {
      title: 'Get things done with no queue',
      message:
        'Sign in with your CPF to pay fees, request declarations and look after your dependents.',
    },
    appointments: {
      title: 'Doctor and dentist in a few taps',
      message:
        'Choose the professional, the day and the time, for you or your family.',
    },
    news: {
      title: 'Keep up with your rights',
      message:
        'Pay rises, announcements, the club and the holiday camp: you hear it here first.',
    },
  },
};
