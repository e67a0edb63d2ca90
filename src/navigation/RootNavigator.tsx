import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { type AppRuntime, SessionProvider } from '../session';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

export function RootNavigator({ runtime }: { runtime: AppRuntime }): ReactNode {
  const auth = useStore(runtime.authStore);

  if (auth.status === 'starting') return null;
  if (auth.status === 'signedOut') {
    return <SignedOutNavigator reason={auth.reason} email={auth.email} onSignIn={runtime.signIn} />;
  }
  return (
    <SessionProvider session={auth.session}>
      <SignedInNavigator />
    </SessionProvider>
  );
}
