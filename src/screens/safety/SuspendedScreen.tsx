import type { StaticScreenProps } from '@react-navigation/native';

export function SuspendedScreen(
  _props: StaticScreenProps<{ email: string; code: string; reason: string }>,
) {
  return null;
}
