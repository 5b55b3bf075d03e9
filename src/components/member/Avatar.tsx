import { View } from 'react-native';
import type { MemberSummary } from '@/services/generated/api';
import { MemberPhoto } from './MemberPhoto';
import { OnlineDot } from './OnlineDot';

interface AvatarProps {
  member: Pick<MemberSummary, 'id' | 'photo'> & { isOnline?: boolean };
  size?: number;
}

export function Avatar({ member, size = 56 }: AvatarProps) {
  return (
    <View style={{ width: size, height: size }}>
      <View className="flex-1 overflow-hidden rounded-full bg-card">
        <MemberPhoto member={member} />
      </View>
      {member.isOnline && (
        <OnlineDot className="absolute -bottom-px -right-px size-3.5 border-2 border-background" />
      )}
    </View>
  );
}
