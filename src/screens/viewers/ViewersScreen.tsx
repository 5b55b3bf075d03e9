export function ViewersScreen() {
  return null;
}
