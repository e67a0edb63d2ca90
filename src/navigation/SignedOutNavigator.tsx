import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import {
  type Credentials,
  SignInScreen,
  type SignOutReason,
  WelcomeScreen,
} from '../features/auth';
import type { SignedOutRoutes } from './types';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<SignedOutRoutes>();
const SIGN_IN_STATE = { routes: [{ name: 'Welcome' }, { name: 'SignIn' }] };

interface SignedOutNavigatorProps {
  reason: SignOutReason | null;
  email: string;
  hasInvitation: boolean;
  onSignIn: (credentials: Credentials) => Promise<void>;
}

export function SignedOutNavigator({
  reason,
  email,
  hasInvitation,
  onSignIn,
}: SignedOutNavigatorProps): ReactNode {
  const theme = useNavigationTheme();
  const hasSessionExpired = reason === 'sessionExpired';

  return (
    <NavigationContainer theme={theme} initialState={hasSessionExpired ? SIGN_IN_STATE : undefined}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Welcome">
          {() => (
            <WelcomeScreen
              wasAccountDeleted={reason === 'accountDeleted'}
              hasInvitation={hasInvitation}
            />
          )}
        </Stack.Screen>
        <Stack.Screen name="SignIn">
          {() => (
            <SignInScreen
              initialEmail={email}
              hasSessionExpired={hasSessionExpired}
              onSignIn={onSignIn}
            />
          )}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
