import React from 'react';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { ConfirmDialog } from '../../src/components';
import { renderScreen } from './render-screen';

function renderDialog(pending) {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  renderScreen(() => (
    <ConfirmDialog
      visible
      title="Remove Lucas?"
      message="His photo is erased."
      confirmLabel="Remove"
      pending={pending}
      {...handlers}
    />
  ));
  return handlers;
}

it("cancels on Android's back button", () => {
  const { onCancel } = renderDialog(false);
  fireEvent(screen.getByText('Remove Lucas?'), 'requestClose');
  expect(onCancel).toHaveBeenCalledTimes(1);
});

it("ignores Android's back button while pending", () => {
  const { onCancel } = renderDialog(true);
  fireEvent(screen.getByText('Remove Lucas?'), 'requestClose');
  expect(onCancel).not.toHaveBeenCalled();
});

it('cannot be confirmed again while pending', async () => {
  const { onConfirm } = renderDialog(true);
  await userEvent.press(screen.getByRole('button', { name: 'Remove' }));
  expect(onConfirm).not.toHaveBeenCalled();
});
