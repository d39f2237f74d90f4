import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDatePicker } from '../../../src/platform/native/NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const props = {
  value: '1990-05-10',
  accessibilityLabel: 'Birth date',
  onChange: jest.fn(),
  onClose: jest.fn(),
};

function openAndroidDialog() {
  jest.replaceProperty(Platform, 'OS', 'android');
  render(<NativeDatePicker {...props} />);
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

test('iOS shows the date at local noon', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  render(<NativeDatePicker {...props} />);

  expect(screen.getByLabelText('Birth date').props.value).toEqual(
    new Date(1990, 4, 10, 12),
  );
});

test('Android reports the local date and closes', () => {
  openAndroidDialog().onValueChange({}, new Date(2001, 11, 31, 23, 30));

  expect(props.onChange).toHaveBeenCalledWith('2001-12-31');
  expect(props.onClose).toHaveBeenCalledTimes(1);
});

test("dismissing Android's dialog changes nothing", () => {
  openAndroidDialog().onDismiss();

  expect(props.onChange).not.toHaveBeenCalled();
  expect(props.onClose).toHaveBeenCalledTimes(1);
});

test("a render does not reopen Android's dialog", () => {
  openAndroidDialog();

  screen.rerender(<NativeDatePicker {...props} onClose={() => {}} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
