import { act, fireEvent, render, screen } from '@testing-library/react-native';
import BootSplash from 'react-native-bootsplash';

import { createNativePlatform } from '../../../src/platform/native/create-native-platform';
import { PhoneRoot } from '../../../src/platform/native/PhoneRoot';

jest.mock('../../../App', () => ({ __esModule: true, default: 'App' }));
jest.mock('../../../src/platform/native/create-native-platform', () => ({
  createNativePlatform: jest.fn(),
}));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));

test('recovers from a keychain failure at launch', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  createNativePlatform
    .mockRejectedValueOnce(new Error('E_STORAGE_ACCESS_ERROR'))
    .mockResolvedValueOnce({ config: { appVersion: '1.0.0' } });
  render(<PhoneRoot />);

  await act(async () => {});
  fireEvent.press(screen.getByRole('button'));
  await act(async () => {});

  expect(BootSplash.hide).toHaveBeenCalledTimes(1);
  expect(screen.UNSAFE_getByType('App').props.platform).toEqual({
    config: { appVersion: '1.0.0' },
  });
});
