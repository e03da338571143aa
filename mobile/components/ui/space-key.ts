/** Phones activate a focused control with Space themselves. See space-key.web.ts. */
export function getSpaceKeyProps(_onActivate: () => void): object {
  return {};
}
