/** A browser has no hardware back button, and React Native Web logs an error for `BackHandler`. */
export function useHardwareBack(_onBack: (() => void) | null): void {}
