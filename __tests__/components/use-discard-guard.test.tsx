import React from 'react';
import { screen, userEvent } from '@testing-library/react-native';
import { PillButton, TopBar, useDiscardGuard } from '../../src/components';
import { renderScreen } from './render-screen';

function renderGuardedScreen(hasChanges) {
  return renderScreen(function GuardedScreen() {
    const { discardDialog, leaveScreen } = useDiscardGuard(hasChanges);
    return (
      <>
        <TopBar />
        <PillButton label="Save" onPress={() => leaveScreen()} />
        {discardDialog}
      </>
    );
  });
}

it.each([
  ['leaves at once without changes', false, ['Back'], 'Previous'],
  [
    'stays when the user keeps editing',
    true,
    ['Back', 'Keep editing'],
    'Current',
  ],
  [
    'leaves when the user discards',
    true,
    ['Back', 'Leave without saving'],
    'Previous',
  ],
  ['leaves without asking after a save', true, ['Save'], 'Previous'],
])('%s', async (_title, hasChanges, buttonNames, expectedRoute) => {
  const navigation = renderGuardedScreen(hasChanges);
  for (const name of buttonNames) {
    await userEvent.press(screen.getByRole('button', { name }));
  }
  expect(navigation.getCurrentRoute().name).toBe(expectedRoute);
});
