import { useIsFocused, type StaticScreenProps } from '@react-navigation/native';
import React, { useEffect } from 'react';

import { useIsSignedIn, useStackNavigation } from '../../hooks';
import SignInForm from './SignInForm';

/** Sign in as a route of its own: it returns to the previous screen once a session exists. */
function SignInScreen({
  route,
}: StaticScreenProps<{ cpf: string } | undefined>): React.JSX.Element {
  const navigation = useStackNavigation();
  const isSignedIn = useIsSignedIn();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isSignedIn && isFocused) {
      navigation.goBack();
    }
  }, [isFocused, isSignedIn, navigation]);

  const cpf = route.params?.cpf;
  return <SignInForm key={cpf} initialCpf={cpf} />;
}

export default SignInScreen;
