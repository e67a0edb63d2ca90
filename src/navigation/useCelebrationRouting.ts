export function useCelebrationRouting(): void {}
