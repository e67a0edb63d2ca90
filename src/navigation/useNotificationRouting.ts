export function useNotificationRouting(): void {}
