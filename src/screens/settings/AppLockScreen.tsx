export function AppLockScreen() {
  return null;
}
