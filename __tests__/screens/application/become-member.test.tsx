import { act, fireEvent, screen } from '@testing-library/react-native';

import type { FakeReply } from '../../../dev/fakes/api/fake-api';
import {
  createErrorReply,
  fillField,
  openScreen,
  pressButton,
  renderApp,
} from '../../support';

const AGREEMENT = {
  version: '1',
  text: 'Peço minha filiação.',
  publishedAt: '2027-01-01T09:00:00-03:00',
};
const IDENTITY = {
  'Full name': 'Joana Prado',
  CPF: '52998224725',
  'Birth date': '02/05/1995',
};

async function openApplication(reply: FakeReply = { status: 'pending' }) {
  const device = await renderApp({
    replies: { 'GET /agreement': AGREEMENT, 'POST /applications': reply },
  });
  await openScreen('SignIn');
  await pressButton('Become a Member');
  return device;
}

async function completeStep(texts: Record<string, string>) {
  for (const [label, text] of Object.entries(texts)) {
    await fillField(label, text);
  }
  await pressButton('Continue');
}

async function completeSteps() {
  await completeStep(IDENTITY);
  await completeStep({ Phone: '19998761234', 'E-mail': 'joana@example.com' });
  await completeStep({ 'Postal code': '13990010', Number: '12' });
  await completeStep({
    Employer: 'Loja Aurora',
    'Job title': 'Vendedora',
    'Admission date': '01/02/2024',
  });
}

async function acceptAndSend() {
  const checkbox = await screen.findByRole('checkbox');
  await act(async () => fireEvent.press(checkbox));
  await pressButton('Send application');
}

test('sends the form only after the agreement is accepted', async () => {
  const { api } = await openApplication();
  await completeSteps();

  await pressButton('Send application');
  await screen.findByText('Accept the agreement to send the application');
  await acceptAndSend();

  expect(
    await screen.findByText('Request received, status Pending'),
  ).toBeVisible();
  expect(api.getRequests('POST /applications').map(({ body }) => body)).toEqual(
    [
      {
        name: 'Joana Prado',
        cpf: '52998224725',
        birthDate: '1995-05-02',
        phone: '19998761234',
        email: 'joana@example.com',
        address: {
          postalCode: '13990010',
          street: 'Rua do Comércio',
          number: '12',
          complement: null,
          district: 'Centro',
          city: 'Vale Sereno',
          state: 'SP',
        },
        employer: 'Loja Aurora',
        jobTitle: 'Vendedora',
        admissionDate: '2024-02-01',
        agreementVersion: '1',
      },
    ],
  );
});

test('a new step shows no error while it is being typed', async () => {
  await openApplication();
  await completeStep(IDENTITY);

  await fillField('Phone', '199');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('going back keeps the answers, and leaving asks first', async () => {
  await openApplication();
  await completeStep(IDENTITY);

  await pressButton('Back');
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Joana Prado');
  await pressButton('Back');

  expect(await screen.findByText('Leave without saving?')).toBeVisible();
});

test("a member's CPF leads to Sign in", async () => {
  await openApplication(createErrorReply(409, 'already_member'));
  await completeSteps();
  await acceptAndSend();

  await screen.findByText('You are already a member, sign in');
  await pressButton('Sign in');

  expect(await screen.findByText('Sign in to Balcão')).toBeVisible();
});

test('a new agreement version must be accepted again', async () => {
  const { api } = await openApplication(
    createErrorReply(409, 'agreement_outdated'),
  );
  await completeSteps();
  api.setReply('GET /agreement', {
    ...AGREEMENT,
    version: '2',
    text: 'Novo termo.',
  });

  await acceptAndSend();

  expect(await screen.findByText('Novo termo.')).toBeVisible();
  expect(screen.getByRole('checkbox')).not.toBeChecked();
});

test('a field that the API refuses reopens its step', async () => {
  await openApplication(
    createErrorReply(422, 'validation_failed', {
      fieldErrors: { email: 'invalid_email' },
    }),
  );
  await completeSteps();

  await acceptAndSend();

  expect(await screen.findByText('Invalid e-mail')).toBeVisible();
});
