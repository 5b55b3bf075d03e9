export function HomeCityScreen() {
  return null;
}
