import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';

import { type AppRuntime, SessionProvider } from '../session';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';
import { InvitationContext } from './useInvitationRouting';

export function RootNavigator({ runtime }: { runtime: AppRuntime }): ReactNode {
  const auth = useStore(runtime.authStore);
  const { teamId, saveInvitation } = useStore(runtime.invitation);
  const { links } = runtime.services;

  useEffect(() => links.onLink(saveInvitation), [links, saveInvitation]);

  if (auth.status === 'starting') return null;
  if (auth.status === 'signedOut') {
    return (
      <SignedOutNavigator
        reason={auth.reason}
        email={auth.email}
        hasInvitation={teamId !== null}
        onSignIn={runtime.signIn}
      />
    );
  }
  return (
    <SessionProvider session={auth.session}>
      <InvitationContext value={runtime.invitation}>
        <SignedInNavigator />
      </InvitationContext>
    </SessionProvider>
  );
}
