import React from 'react';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import {
  CheckboxField,
  DateField,
  PillButton,
  SelectField,
  TextField,
} from '../../src/components';
import { formatCpf } from '../../src/utils';
import { renderScreen } from './render-screen';

function renderField(Field, fieldProps = {}, platformOverrides = {}) {
  const onSubmit = jest.fn();
  function FormScreen() {
    const form = useForm({ defaultValues: { value: '' } });
    return (
      <>
        <Field form={form} name="value" label="Field" {...fieldProps} />
        <PillButton
          label="Send"
          onPress={form.handleSubmit(({ value }) => onSubmit(value))}
        />
      </>
    );
  }
  renderScreen(FormScreen, platformOverrides);
  return onSubmit;
}

function pressButton(name) {
  return userEvent.press(screen.getByRole('button', { name }));
}

async function submitText(text) {
  fireEvent.changeText(screen.getByLabelText('Field'), text);
  await pressButton('Send');
}

describe('TextField', () => {
  it('applies the mask to pasted text', async () => {
    const onSubmit = renderField(TextField, { mask: formatCpf });
    await submitText('52998224725');
    expect(onSubmit).toHaveBeenCalledWith('529.982.247-25');
  });

  it('hides a password until it is revealed', async () => {
    renderField(TextField, { secure: true });
    expect(screen.getByLabelText('Field')).toHaveProp('secureTextEntry', true);
    await pressButton('Show password');
    expect(screen.getByLabelText('Field')).toHaveProp('secureTextEntry', false);
  });
});

describe('DateField', () => {
  it.each([
    ['29022024', '2024-02-29'],
    ['31/12/2026', '2026-12-31'],
    ['', ''],
  ])('submits "%s" as "%s"', async (text, expected) => {
    const onSubmit = renderField(DateField, { maximumDate: '2026-12-31' });
    await submitText(text);
    expect(onSubmit).toHaveBeenCalledWith(expected);
  });

  it.each([
    ['29/02/2023', 'Invalid date'],
    ['10/13/2020', 'Invalid date'],
    ['10/05/19', 'Invalid date'],
    ['31/12/1899', 'Use a date from 01/01/1900 on'],
    ['01/01/2027', 'Use a date up to 31/12/2026'],
  ])('refuses %s with "%s"', async (text, expected) => {
    const onSubmit = renderField(DateField, { maximumDate: '2026-12-31' });
    await submitText(text);
    expect(screen.getByRole('alert')).toHaveTextContent(expected);
    expect(onSubmit).not.toHaveBeenCalled();
  });

  it("also runs the caller's validator", async () => {
    renderField(DateField, { rules: { validate: () => 'Too young' } });
    await submitText('01/01/2020');
    expect(screen.getByRole('alert')).toHaveTextContent('Too young');
  });

  it('shows the date chosen in the picker', async () => {
    function DatePicker({ onChange }) {
      return <PillButton label="Pick" onPress={() => onChange('1990-05-02')} />;
    }
    renderField(DateField, {}, { DatePicker });
    await pressButton('Open calendar');
    await pressButton('Pick');
    expect(screen.getByLabelText('Field')).toHaveDisplayValue('02/05/1990');
  });
});

describe('SelectField', () => {
  it('submits the value of the option chosen in the sheet', async () => {
    const options = [
      { value: 'child', label: 'Child' },
      { value: 'spouse', label: 'Spouse' },
    ];
    const onSubmit = renderField(SelectField, { options });
    await pressButton('Field: Select');
    await userEvent.press(screen.getByRole('radio', { name: 'Spouse' }));
    await pressButton('Send');
    expect(onSubmit).toHaveBeenCalledWith('spouse');
  });
});

describe('CheckboxField', () => {
  it('shows the error of a required box that is unchecked', async () => {
    renderField(CheckboxField, { rules: { required: 'Accept the terms' } });
    await pressButton('Send');
    expect(screen.getByRole('alert')).toHaveTextContent('Accept the terms');
  });
});
