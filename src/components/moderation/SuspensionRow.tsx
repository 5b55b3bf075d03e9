import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/context/confirm';
import { useToast } from '@/context/toast';
import { useLiftSuspension } from '@/hooks/use-moderation';
import type { Suspension } from '@/services/generated/api';
import { formatStoredName } from '@/utils/format-moderation';
import { formatTimeAgo } from '@/utils/format-time';
import { joinDetails } from '@/utils/text';
import { ModeratedMemberRow } from './ModeratedMemberRow';

export function SuspensionRow({ suspension, now }: { suspension: Suspension; now: number }) {
  const { member, reason, createdAt } = suspension;
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const { mutate, isPending, variables: liftedMemberId } = useLiftSuspension();
  const name = formatStoredName(t, member.displayName);

  async function requestLift() {
    const isConfirmed = await confirm({
      title: t('moderation.suspensions.liftTitle'),
      message: t('moderation.suspensions.liftMessage', { name }),
      confirmLabel: t('moderation.suspensions.liftConfirm'),
    });
    if (!isConfirmed) return;
    mutate(member.id, {
      onSuccess: () => showToast({ message: t('moderation.outcomes.liftSuspension') }),
    });
  }

  return (
    <View className="py-2">
      <ModeratedMemberRow
        member={member}
        subtitle={joinDetails(t(`moderation.reasons.${reason}`), formatTimeAgo(t, createdAt, now))}
      >
        <Button
          variant="tinted"
          size="medium"
          label={t('moderation.suspensions.lift')}
          aria-label={t('moderation.suspensions.liftFor', { name })}
          isLoading={isPending && liftedMemberId === member.id}
          onPress={requestLift}
        />
      </ModeratedMemberRow>
    </View>
  );
}
