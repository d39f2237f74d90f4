import React from 'react';

import { PillButton, showToast } from '../../components';
import { usePlatform } from '../../platform';

interface CopyButtonProps extends Omit<
  React.ComponentProps<typeof PillButton>,
  'onPress'
> {
  text: string;
  confirmation: string;
}

function CopyButton({
  text,
  confirmation,
  ...buttonProps
}: CopyButtonProps): React.JSX.Element {
  const { clipboard } = usePlatform();

  async function copyText(): Promise<void> {
    await clipboard.copyText(text);
    showToast(confirmation);
  }

  return <PillButton {...buttonProps} onPress={copyText} />;
}

export default CopyButton;
