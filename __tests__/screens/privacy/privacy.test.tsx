import { screen } from '@testing-library/react-native';

import { openScreen, pressButton, renderApp } from '../../support';

const NO_REQUEST = { requestedAt: null };
const PENDING_REQUEST = { requestedAt: '2027-01-10T09:41:00-03:00' };

async function openSettings(deletionRequest: object) {
  const device = await renderApp({
    signedIn: true,
    replies: {
      'GET /me/deletion-request': deletionRequest,
      'PUT /me/deletion-request': null,
      'DELETE /me/deletion-request': null,
      'GET /me/data-export': { member: { phone: '19900001111' } },
    },
  });
  await openScreen('Settings');
  return device;
}

test('a confirmed deletion request shows as pending', async () => {
  const { api } = await openSettings(NO_REQUEST);
  await pressButton('Delete account request');
  await pressButton('Request deletion');
  api.setReply('GET /me/deletion-request', PENDING_REQUEST);

  await pressButton('Yes, request deletion');

  expect(
    await screen.findByText('Deletion requested on 10/01/2027'),
  ).toBeVisible();
  expect(api.getRequests('PUT /me/deletion-request')).toHaveLength(1);
});

test('a pending request can be withdrawn', async () => {
  const { api } = await openSettings(PENDING_REQUEST);
  await pressButton(/Delete account request/);

  await pressButton('Withdraw request');

  expect(api.getRequests('DELETE /me/deletion-request')).toHaveLength(1);
});

test('the export is shared as JSON and stays out of the offline cache', async () => {
  const { files, memberStorage } = (await openSettings(NO_REQUEST)).platform;
  await pressButton('Download my data');

  await pressButton('Download file');

  const uri = 'file:///cache/my-data-2027-01-10.json';
  expect(files.sharedFiles).toEqual([
    { uri, name: 'my-data-2027-01-10.json', mimeType: 'application/json' },
  ]);
  expect(JSON.parse(files.contents.get(uri)!)).toEqual({
    member: { phone: '19900001111' },
  });
  const savedText = memberStorage
    .getAllKeys()
    .map(key => memberStorage.getItem(key))
    .join();
  expect(savedText).not.toContain('19900001111');
});
