import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { IconRow } from '@/components/ui/IconRow';
import { useUnblockMember } from '@/hooks/use-blocks';
import type { BlockedMember } from '@/services/generated/api';
import { formatDay } from '@/utils/format-time';

/** It shows no photo: a blocked member's photos are unavailable, like the rest of his profile. */
export function BlockedMemberRow({ member, now }: { member: BlockedMember; now: number }) {
  const { t } = useTranslation();
  const unblockMember = useUnblockMember();
  const name = member.displayName ?? t('profile.blocked.unavailableName');
  return (
    <IconRow
      icon={Ban}
      title={name}
      subtitle={t('profile.blocked.blockedOn', { date: formatDay(t, member.blockedAt, now) })}
    >
      <Button
        label={t('profile.blocked.unblock')}
        aria-label={t('profile.blocked.unblockMember', { name })}
        variant="tinted"
        size="small"
        onPress={() => unblockMember(member)}
      />
    </IconRow>
  );
}
