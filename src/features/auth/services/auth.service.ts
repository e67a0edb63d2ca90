import { type Auth, signInWithEmailAndPassword, signOut } from 'firebase/auth';

import { runFirebaseRequest } from '../../../shared/server';
import type { Account } from '../../../shared/session';

export interface Credentials {
  email: string;
  password: string;
}

export interface AuthService {
  signIn: (credentials: Credentials) => Promise<Account>;
  signOut: () => Promise<void>;
}

export function createAuthService(auth: Auth): AuthService {
  return {
    async signIn({ email, password }) {
      const { user } = await runFirebaseRequest(() =>
        signInWithEmailAndPassword(auth, email, password),
      );
      return { userId: user.uid, email: user.email ?? email };
    },

    signOut: () => signOut(auth),
  };
}
