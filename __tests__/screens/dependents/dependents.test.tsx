import { act, fireEvent, screen } from '@testing-library/react-native';

import { rootNavigation } from '../../../src/navigation/root-navigation';
import { FileTransferError } from '../../../src/platform';
import { isCpfRequired } from '../../../src/services/dependents/dependent-rules';
import {
  createErrorReply,
  fillField,
  openScreen,
  pressButton,
  renderApp,
} from '../../support';

const LUCAS = {
  id: 'lucas',
  name: 'Lucas Rocha',
  birthDate: '2018-03-05',
  kinship: 'child',
  cpf: null,
  photoUrl: '/files/lucas',
};
const SAVED_LUCAS = { ...LUCAS, photoUploadUrl: '/upload/token' };

function renderFamily(items: object[]) {
  return renderApp({
    signedIn: true,
    replies: {
      'GET /dependents': { items },
      'POST /dependents': SAVED_LUCAS,
      'PUT /dependents/lucas': SAVED_LUCAS,
      'DELETE /dependents/lucas/photo': null,
    },
  });
}

async function fillNewDependent(birthDate = '05/03/2018') {
  const device = await renderFamily([]);
  await openScreen('DependentForm', {});
  await fillField('Full name', 'Lucas Rocha');
  await fillField('Birth date', birthDate);
  await pressButton('Kinship: Select');
  await act(async () =>
    fireEvent.press(screen.getByRole('radio', { name: 'Child' })),
  );
  return device;
}

test.each([
  ['2015-01-11', false],
  ['2015-01-10', true],
])('on 2027-01-10, birth date %s requires a CPF: %s', (birthDate, expected) => {
  expect(isCpfRequired(birthDate, '2027-01-10')).toBe(expected);
});

test('the menu row lists first names', async () => {
  await renderFamily([LUCAS, { ...LUCAS, id: 'paulo', name: 'Paulo Rocha' }]);

  await openScreen('RestrictedArea');

  expect(await screen.findByText('Lucas and Paulo')).toBeVisible();
});

test('a dependent aged 12 is not sent without a CPF', async () => {
  const { api } = await fillNewDependent('10/01/2015');

  await pressButton('Save');

  expect(
    await screen.findByText('The CPF is required from the age of 12'),
  ).toBeVisible();
  expect(api.getRequests('POST /dependents')).toEqual([]);
});

test('a failed upload is retried without creating a second dependent', async () => {
  const { api, platform } = await fillNewDependent();
  jest
    .spyOn(platform.files, 'uploadPhoto')
    .mockRejectedValueOnce(new FileTransferError(null));
  await pressButton('Camera');
  await pressButton('Take photo');

  await pressButton('Save');
  await screen.findByText(/details were saved, but the photo was not/);
  await pressButton('Save');

  expect(api.getRequests('POST /dependents')).toHaveLength(1);
  expect(platform.files.uploads).toEqual([
    { url: 'https://api.test/upload/token', uri: 'file:///camera-cropped.jpg' },
  ]);
});

test('the form saves after the camera permission is denied', async () => {
  const { api, platform } = await fillNewDependent();
  jest
    .spyOn(platform.photos, 'requestCameraPermission')
    .mockResolvedValue('blocked');

  await pressButton('Camera');
  await screen.findByText(/No permission to use the camera/);
  await pressButton('Save');

  expect(api.getRequests('POST /dependents')[0]?.body).toEqual({
    name: 'Lucas Rocha',
    birthDate: '2018-03-05',
    kinship: 'child',
    cpf: null,
  });
});

test('a cancelled crop keeps the stored photo', async () => {
  const { api, platform } = await renderFamily([LUCAS]);
  jest
    .spyOn(platform.photos, 'cropSquare')
    .mockResolvedValue({ status: 'cancelled' });
  await openScreen('DependentForm', { dependent: LUCAS });

  await pressButton('Gallery');
  await pressButton('Save');

  await screen.findByText('Dependent saved');
  expect(platform.files.uploads).toEqual([]);
  expect(api.getRequests('DELETE /dependents/lucas/photo')).toEqual([]);
});

test('a removed photo is deleted on save', async () => {
  const { api } = await renderFamily([LUCAS]);
  await openScreen('DependentForm', { dependent: LUCAS });

  await pressButton('Remove photo');
  await pressButton('Save');

  expect(api.getRequests('DELETE /dependents/lucas/photo')).toHaveLength(1);
});

test("an ended session closes a dependent's form before anyone signs in again", async () => {
  const { api } = await renderFamily([LUCAS]);
  await openScreen('Dependents');
  await openScreen('DependentForm', { dependent: LUCAS });
  api.setReply(
    'PUT /dependents/lucas',
    createErrorReply(401, 'unauthenticated'),
  );
  api.setReply(
    'POST /auth/refresh',
    createErrorReply(401, 'invalid_refresh_token'),
  );

  await pressButton('Save');

  await screen.findByText('Sign in to Balcão');
  expect(rootNavigation.getCurrentRoute()?.name).toBe('Dependents');
});
