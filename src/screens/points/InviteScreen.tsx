import ShareIcon from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { Share, View } from 'react-native';
import { StackHeader } from '@/components/containers/Header';
import { QueryFallback } from '@/components/containers/QueryFallback';
import { Screen } from '@/components/containers/Screen';
import { ScrollBody } from '@/components/containers/ScrollBody';
import { InviteCodeCard } from '@/components/points/InviteCodeCard';
import { InviteSkeleton } from '@/components/skeleton/InviteSkeleton';
import { Button } from '@/components/ui/Button';
import { Illustration } from '@/components/ui/Illustration';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useErrorToast } from '@/hooks/use-error-toast';
import { useInviteStatus } from '@/hooks/use-wallet';
import type { InviteStatus } from '@/services/generated/api';
import { limits } from '@/services/generated/constants';
import { formatInviteCode } from '@/utils/format-points';
import { formatFullDate } from '@/utils/format-time';

function InviteBody({ invite }: { invite: InviteStatus }) {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const limit = limits.rewardedInvitesPerMonth;
  const message = t('wallet.invite.shareMessage', { code: formatInviteCode(invite.code) });

  return (
    <ScrollBody
      footer={
        <Button
          icon={ShareIcon}
          label={t('wallet.invite.share')}
          onPress={() => Share.share({ message }).catch(showError)}
        />
      }
    >
      <View className="items-center gap-2">
        <Illustration name="party" size={96} />
        <Text role="heading" variant="title" className="text-center">
          {t('wallet.invite.heading', { points: limits.inviteBonusPoints })}
        </Text>
        <Text className="text-center text-muted-foreground">{t('wallet.invite.explanation')}</Text>
      </View>
      {invite.rewardsResumeAt && (
        <Notice
          illustration="hourglass"
          title={t('wallet.invite.limitReachedTitle', { limit })}
          message={t('wallet.invite.limitReached', {
            date: formatFullDate(invite.rewardsResumeAt),
          })}
        />
      )}
      <InviteCodeCard invite={invite} />
      <Notice tone="primary" icon={ShieldCheck} message={t('wallet.invite.privacy')} />
      <Text variant="caption" className="text-center text-muted-foreground">
        {t('wallet.invite.limit', { limit })}
      </Text>
    </ScrollBody>
  );
}

export function InviteScreen() {
  const { t } = useTranslation();
  const query = useInviteStatus();
  return (
    <Screen>
      <StackHeader title={t('wallet.invite.title')} />
      {query.data ? (
        <InviteBody invite={query.data} />
      ) : (
        <ScrollBody>
          <QueryFallback query={query} skeleton={<InviteSkeleton />} />
        </ScrollBody>
      )}
    </Screen>
  );
}
