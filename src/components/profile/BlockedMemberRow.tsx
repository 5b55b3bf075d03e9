import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useUnblockMember } from '@/hooks/use-blocks';
import type { BlockedMember } from '@/services/generated/api';
import { formatDay } from '@/utils/format-time';

/** It shows no photo: a blocked member's photos are unavailable, like the rest of his profile. */
export function BlockedMemberRow({ member, now }: { member: BlockedMember; now: number }) {
  const { t } = useTranslation();
  const unblockMember = useUnblockMember();
  const name = member.displayName ?? t('profile.blocked.unavailableName');
  return (
    <View className="flex-row items-center gap-3 py-2">
      <View className="size-12 items-center justify-center rounded-full bg-card">
        <Icon icon={Ban} color="muted-foreground" />
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="label" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption" className="text-muted-foreground">
          {t('profile.blocked.blockedOn', { date: formatDay(t, member.blockedAt, now) })}
        </Text>
      </View>
      <Button
        label={t('profile.blocked.unblock')}
        aria-label={t('profile.blocked.unblockMember', { name })}
        variant="tinted"
        size="small"
        onPress={() => unblockMember(member)}
      />
    </View>
  );
}
