import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FileTransferError } from '../../../src/platform';
import {
  createErrorReply,
  fillField,
  openScreen,
  pressButton,
  pressTab,
  renderApp,
  setAirplaneMode,
  type DeviceOptions,
} from '../../support';
import { buildDeclaration, sendLiveMessage } from '../../support/notifications';

const READY = buildDeclaration({ status: 'ready', fileUrl: '/files/expired' });

async function openDeclarations(
  items: object[],
  replies: DeviceOptions['replies'] = {},
) {
  const device = await renderApp({
    signedIn: true,
    replies: {
      'GET /declarations': { items },
      'GET /declarations/request-1': { ...items[0], fileUrl: '/files/fresh' },
      'GET /declaration-types': {
        items: [{ id: 'type-1', name: 'Filiação', description: 'Vínculo' }],
      },
      'GET /dependents': { items: [{ id: 'lucas', name: 'Lucas Rocha' }] },
      'POST /declarations': buildDeclaration(),
      ...replies,
    },
  });
  await openScreen('Declarations');
  return device;
}

async function chooseOption(name: RegExp) {
  const option = await screen.findByRole('radio', { name });
  await act(async () => fireEvent.press(option));
}

test('shows the empty state', async () => {
  await openDeclarations([]);

  expect(await screen.findByText('No requests yet')).toBeVisible();
});

test('submits a request for a dependent', async () => {
  const { api } = await openDeclarations([]);
  await pressButton('New request');

  await chooseOption(/Filiação/);
  await chooseOption(/Lucas Rocha/);
  await fillField('Notes (optional)', ' Para a escola ');
  await pressButton('Submit request');

  expect(api.getRequests('POST /declarations').map(({ body }) => body)).toEqual(
    [{ typeId: 'type-1', dependentId: 'lucas', notes: 'Para a escola' }],
  );
});

test('keeps the notes when the server refuses the request', async () => {
  await openDeclarations([], {
    'POST /declarations': createErrorReply(422, 'too_many_open_declarations'),
  });
  await pressButton('New request');

  await chooseOption(/Filiação/);
  await fillField('Notes (optional)', 'Para a escola');
  await pressButton('Submit request');

  expect(await screen.findByText(/already have 10 requests/)).toBeVisible();
  expect(screen.getByDisplayValue('Para a escola')).toBeVisible();
});

test('shows the rejection reason offline, from the saved list', async () => {
  const device = await openDeclarations([
    buildDeclaration({ status: 'rejected', rejectionReason: 'Faltou a data.' }),
  ]);
  await screen.findByText('Rejected');
  await setAirplaneMode(device, true);

  await pressButton(/Declaração de filiação/);

  expect(await screen.findByText('Faltou a data.')).toBeVisible();
});

test('changes the status chip on a live event', async () => {
  const device = await openDeclarations([buildDeclaration()]);
  await screen.findByText('Submitted');

  device.api.setReply('GET /declarations', { items: [READY] });
  await sendLiveMessage(device, { type: 'changed', topic: 'declarations' });

  expect(await screen.findByText('Ready')).toBeVisible();
});

test('counts recently finished declarations in the menu', async () => {
  const old = { ...READY, id: 'old', updatedAt: '2026-12-01T10:00:00-03:00' };
  await renderApp({
    signedIn: true,
    replies: { 'GET /declarations': { items: [READY, old] } },
  });

  await pressTab('Services');

  expect(await screen.findByText('1 ready')).toBeVisible();
});

test('shares a PDF downloaded with a fresh URL instead of the listed one', async () => {
  const { platform } = await openDeclarations([READY]);

  await pressButton('Download');
  await pressButton('Share or save');

  const [{ uri }] = platform.files.sharedFiles;
  expect(platform.files.contents.get(uri)).toBe('https://api.test/files/fresh');
});

test('retries a failed download', async () => {
  const { platform } = await openDeclarations([READY]);
  jest
    .spyOn(platform.files, 'downloadFile')
    .mockRejectedValueOnce(new FileTransferError(null));
  await pressButton('Download');
  await screen.findByText('Could not download the PDF');

  await pressButton('Retry');

  await waitFor(() => expect(screen.getByTestId('pdf-view')).toBeVisible());
});

test('a downloaded declaration opens again offline', async () => {
  const device = await openDeclarations([READY]);
  await pressButton('Download');
  await screen.findByTestId('pdf-view');
  await pressButton('Back');
  await setAirplaneMode(device, true);

  await pressButton('Download');

  expect(await screen.findByTestId('pdf-view')).toBeVisible();
});
