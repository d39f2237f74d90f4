import type { notifications as portugueseNotifications } from '../pt-BR/notifications';

export const notifications: typeof portugueseNotifications = {
  title: 'Notifications',
  bellUnread_one: 'Notifications, {{count}} new',
  bellUnread_other: 'Notifications, {{count}} new',
  new: 'New',
  today: 'Today, {{time}}',
  yesterday: 'Yesterday, {{time}}',
  emptyTitle: 'Nothing new here',
  emptyMessage: "The union's notices will appear on this screen.",
  settingHint: 'Notices, reminders and finished requests',
  kinds: {
    appointment_cancelled: {
      title: 'The clinic cancelled an appointment',
      body: 'See why and book another time.',
    },
    declaration_ready: {
      title: 'Your declaration is ready',
      body: 'You can download and share the PDF now.',
    },
    declaration_rejected: {
      title: 'Declaration request rejected',
      body: 'See why and ask again if you need to.',
    },
    fee_slip_issued: {
      title: 'New payment slip available',
      body: 'Copy the digital line or download the PDF.',
    },
    fee_paid: {
      title: 'Payment received',
      body: 'Thank you! It is already on your statement.',
    },
  },
  lockScreen: {
    appointment_cancelled: 'A booking of yours at the union was cancelled',
    declaration_ready: 'Your declaration is ready',
    declaration_rejected: 'Your declaration request has an answer',
    fee_slip_issued: 'There is a new document in your member area',
    fee_paid: 'There is an update in your member area',
    notice: 'Notice from the union',
  },
  lockScreenBody: 'Tap to see it in Balcão.',
  reminder: {
    title: 'You have a booking at the union',
    early:
      'On {{date}} at {{time}}. If you cannot go, cancel by {{deadlineDate}} at {{deadlineTime}}.',
    final: 'It is soon, at {{time}}. Bring your membership card.',
  },
  prompt: {
    title: 'Want to be notified?',
    message:
      "We tell you when your declaration is ready, remind you of your appointments and share the union's notices.",
    confirm: 'Turn on notifications',
    cancel: 'Not now',
  },
  blocked: {
    title: 'Your phone blocked notifications',
    message:
      "To get them, allow Balcão's notifications in the phone's settings.",
    confirm: 'Open settings',
  },
};
