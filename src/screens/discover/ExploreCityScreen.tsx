export function ExploreCityScreen() {
  return null;
}
