export type SignOutReason = 'requested' | 'sessionExpired' | 'accountDeleted';
