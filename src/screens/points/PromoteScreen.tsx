export function PromoteScreen() {
  return null;
}
