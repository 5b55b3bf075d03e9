import type { StaticScreenProps } from '@react-navigation/native';

export function ProfileScreen(
  _props: StaticScreenProps<{ memberId: string; memberIds?: string[] }>,
) {
  return null;
}
