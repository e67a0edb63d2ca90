export { useProfile } from './hooks/useProfile';
export { SignInScreen } from './screens/SignInScreen';
export { WelcomeScreen } from './screens/WelcomeScreen';
export { type AuthService, createAuthService, type Credentials } from './services/auth.service';
export { createProfileRepository, type ProfileRepository } from './services/profile.repository';
export { createProfileStore } from './store/profileStore';
export type { SignOutReason } from './types';
