import React from 'react';

import { i18n } from '../../i18n';
import StateView from '../feedback/StateView';
import ScreenLayout from '../layout/ScreenLayout';

interface RenderErrorGuardProps extends React.PropsWithChildren {
  /** Called before the children mount again. */
  onRecover?: () => void;
}

interface RenderErrorGuardState {
  hasFailed: boolean;
}

/** Replaces its children with a recovery screen after a render error. Recovery mounts them anew. */
class RenderErrorGuard extends React.Component<
  RenderErrorGuardProps,
  RenderErrorGuardState
> {
  state = { hasFailed: false };

  static getDerivedStateFromError(): RenderErrorGuardState {
    return { hasFailed: true };
  }

  render(): React.ReactNode {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    return (
      <ScreenLayout>
        <StateView
          illustration="error"
          title={i18n.t('states.recoveryTitle')}
          message={i18n.t('states.recoveryMessage')}
          action={{
            label: i18n.t('states.recoveryAction'),
            onPress: () => {
              this.props.onRecover?.();
              this.setState({ hasFailed: false });
            },
          }}
        />
      </ScreenLayout>
    );
  }
}

export default RenderErrorGuard;
