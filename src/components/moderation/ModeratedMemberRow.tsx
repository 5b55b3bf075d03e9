import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/member/Avatar';
import { Text } from '@/components/ui/Text';
import type { ModeratedMember } from '@/services/generated/api';
import { formatModeratedMember } from '@/utils/format-moderation';

interface ModeratedMemberRowProps extends PropsWithChildren {
  member: ModeratedMember;
  subtitle: string;
}

/** Children follow the text. */
export function ModeratedMemberRow({ member, subtitle, children }: ModeratedMemberRowProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3">
      <Avatar member={member} size={48} />
      <View className="flex-1 gap-0.5">
        <Text variant="label" numberOfLines={2}>
          {formatModeratedMember(t, member)}
        </Text>
        <Text variant="small" className="text-muted-foreground">
          {subtitle}
        </Text>
      </View>
      {children}
    </View>
  );
}
