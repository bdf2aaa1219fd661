export function useUnreadNotificationCount() {}
