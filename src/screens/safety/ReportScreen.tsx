import type { StaticScreenProps } from '@react-navigation/native';

export function ReportScreen(
  _props: StaticScreenProps<{
    memberId?: string;
    conversationId?: string;
    photoId?: string;
    messageId?: string;
    postId?: string;
  }>,
) {
  return null;
}
