import type { StaticScreenProps } from '@react-navigation/native';

export function ConversationScreen(
  _props: StaticScreenProps<{ memberId: string } | { conversationId: string }>,
) {
  return null;
}
