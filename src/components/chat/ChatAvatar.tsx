import UserRound from 'lucide-react-native/icons/user-round';
import { View } from 'react-native';
import { Avatar } from '@/components/member/Avatar';
import { Icon } from '@/components/ui/Icon';
import type { MemberSummary } from '@/services/generated/api';

/** Shows a neutral figure for a deleted or unavailable member. */
export function ChatAvatar({ member, size }: { member: MemberSummary | null; size: number }) {
  if (member) return <Avatar member={member} size={size} />;
  return (
    <View
      className="items-center justify-center rounded-full bg-card"
      style={{ width: size, height: size }}
    >
      <Icon icon={UserRound} size={size / 2} color="muted-foreground" />
    </View>
  );
}
