import type { privacy as portuguesePrivacy } from '../pt-BR/privacy';

export const privacy: typeof portuguesePrivacy = {
  export: {
    title: 'Download my data',
    heading: 'Your data is yours',
    message:
      'One file with your record, dependents, appointments, declarations, fees and notifications.',
    caution: 'The file holds personal and health data. Keep it somewhere safe.',
    action: 'Download file',
    offline: 'Connect to download your data.',
    fileName: 'my-data-{{today}}.json',
  },
  deletion: {
    title: 'Delete account request',
    heading: 'What happens',
    offline: 'Connect to send or withdraw the request.',
    effects: {
      membership: {
        title: 'Your membership ends',
        text: 'Your card stops being valid, and booked appointments are removed.',
      },
      erased: {
        title: 'What is erased',
        text: 'Password, devices, photos, phone, e-mail, address, dependents, appointments and declarations.',
      },
      kept: {
        title: 'What is kept',
        text: "Name, CPF, registration number, employer and the fee records, which are part of the union's accounts.",
      },
      deadline: {
        title: 'It takes up to 15 days',
        text: 'Until the union completes it, the app works as usual and you can change your mind.',
      },
    },
    exportFirst: 'Keep a copy first',
    request: 'Request deletion',
    confirmTitle: 'Request account deletion?',
    confirmMessage: 'Once the union completes it, it cannot be undone.',
    confirm: 'Yes, request deletion',
    keep: 'Keep my account',
    sent: 'Request sent',
    pendingBadge: 'Pending',
    pendingTitle: 'Deletion requested on {{date}}',
    pendingMessage: 'The union has your request. You can still withdraw it.',
    withdraw: 'Withdraw request',
    withdrawn: 'Request withdrawn. Your account stays.',
  },
};
