import React from 'react';

import { useIsOffline } from '../../hooks/use-is-offline';
import PillButton from '../buttons/PillButton';

type WriteButtonProps = React.ComponentProps<typeof PillButton>;

/** A PillButton that is disabled offline. Its screen explains why with an OfflineBanner. */
function WriteButton(props: WriteButtonProps): React.JSX.Element {
  const isOffline = useIsOffline();

  return <PillButton {...props} disabled={isOffline || props.disabled} />;
}

export default WriteButton;
