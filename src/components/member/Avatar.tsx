import { View } from 'react-native';
import { useIsOnline } from '@/hooks/use-is-online';
import type { MemberSummary } from '@/services/generated/api';
import { mergeClasses } from '@/utils/class-names';
import { MemberPhoto } from './MemberPhoto';

/** Hidden while this device is offline, because a cached state would be out of date. */
export function OnlineDot({ className }: { className?: string }) {
  if (!useIsOnline()) return null;
  return (
    <View
      testID="online-dot"
      className={mergeClasses('size-[9px] rounded-full bg-online', className)}
    />
  );
}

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
