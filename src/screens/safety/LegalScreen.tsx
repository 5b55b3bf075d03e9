import type { StaticScreenProps } from '@react-navigation/native';

export function LegalScreen(
  _props: StaticScreenProps<{ slug: 'terms' | 'privacy' | 'child-safety' | 'contact' | 'credits' }>,
) {
  return null;
}
