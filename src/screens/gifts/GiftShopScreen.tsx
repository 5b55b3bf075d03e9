import type { StaticScreenProps } from '@react-navigation/native';

export function GiftShopScreen(_props: StaticScreenProps<{ recipientId: string } | undefined>) {
  return null;
}
