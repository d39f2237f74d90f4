import React from 'react';

import { useIsSignedIn } from '../hooks';
import SignInForm from '../screens/auth/SignInForm';

/** Shows Sign in instead of a restricted screen. The route and its params stay for afterwards. */
function MemberGate({ children }: React.PropsWithChildren): React.ReactNode {
  return useIsSignedIn() ? children : <SignInForm />;
}

export default MemberGate;
