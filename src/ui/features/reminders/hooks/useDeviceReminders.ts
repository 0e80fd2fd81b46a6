export function useDeviceReminders(_openMatch: (matchId: string) => void) {}
