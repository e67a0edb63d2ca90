export function useInvitationRouting(): void {}
